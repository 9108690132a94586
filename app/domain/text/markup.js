/** In linked text, `[[item-id]]` stands for the item's name in the current name language. */
export const ITEM_LINK_PATTERN = /\[\[([a-z0-9-]+)\]\]/g

/** In guide text, `{{name:id}}` stands for a figure of the item or recipe `id`. */
export const FIGURE_PATTERN = /\{\{(\w+):([a-z0-9-]+)\}\}/g
