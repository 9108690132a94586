import de from './de'
import en from './en'
import es from './es'
import fr from './fr'
import it from './it'
import ja from './ja'
import ko from './ko'
import nl from './nl'
import pl from './pl'
import pt from './pt'
import ru from './ru'
import zh from './zh'

/** `{ phrases, numbers, shortNames }` by base language. docs/matching.md describes the format. */
export const VOCABULARIES = { de, en, es, fr, it, ja, ko, nl, pl, pt, ru, zh }
