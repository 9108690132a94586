import categories from '../assets/dataset/categories.json'
import groups from '../assets/dataset/groups.json'
import guide from '../assets/dataset/guide.json'
import items from '../assets/dataset/items.json'
import manifest from '../assets/dataset/manifest.json'
import recipes from '../assets/dataset/recipes.json'

export const dataset = { items, groups, recipes, categories, guide, manifest }
