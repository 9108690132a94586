import { dataset } from '../../app/dataset'
import { createCatalog } from '../../app/domain/catalog/catalog'

/** The catalog of the bundled dataset. */
export const catalog = createCatalog(dataset)
