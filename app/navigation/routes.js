import { AboutScreen } from '../screens/AboutScreen'
import { AskScreen } from '../screens/AskScreen'
import { CombineScreen } from '../screens/CombineScreen'
import { GuideChapterScreen } from '../screens/GuideChapterScreen'
import { GuideScreen } from '../screens/GuideScreen'
import { ItemScreen } from '../screens/ItemScreen'
import { LanguageScreen } from '../screens/LanguageScreen'
import { MoreScreen } from '../screens/MoreScreen'
import { NotFoundScreen } from '../screens/NotFoundScreen'
import { PinnedScreen } from '../screens/PinnedScreen'
import { PlanScreen } from '../screens/PlanScreen'
import { PuzzlesScreen } from '../screens/PuzzlesScreen'
import { RecipeScreen } from '../screens/RecipeScreen'
import { SearchScreen } from '../screens/SearchScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SolverScreen } from '../screens/SolverScreen'
import { TipScreen } from '../screens/TipScreen'

/** Each tab is a stack whose first screen has the tab's `name`. `detailHint` fills a tablet's empty detail pane. */
export const TABS = [
  {
    name: 'Search',
    icon: 'magnify',
    RootScreen: SearchScreen,
    detailHint: 'Choose an item or a recipe to see it here.',
  },
  {
    name: 'Pinned',
    icon: 'pin-outline',
    RootScreen: PinnedScreen,
    detailHint: 'Pinned recipes open here.',
  },
  {
    name: 'Ask',
    icon: 'chat-question-outline',
    RootScreen: AskScreen,
    detailHint: 'Items and recipes from an answer open here.',
  },
  {
    name: 'Guide',
    icon: 'book-open-page-variant-outline',
    RootScreen: GuideScreen,
    detailHint: 'Choose a chapter to read it here.',
  },
  {
    name: 'More',
    icon: 'dots-horizontal',
    RootScreen: MoreScreen,
    detailHint: 'Choose a tool or a setting to open it here.',
  },
]

/** Every tab's stack has all the pages, so a page opens inside the current tab and the tab bar stays visible. */
export const PAGES = {
  About: AboutScreen,
  Combine: CombineScreen,
  GuideChapter: GuideChapterScreen,
  Item: ItemScreen,
  Language: LanguageScreen,
  NotFound: NotFoundScreen,
  Plan: PlanScreen,
  Puzzles: PuzzlesScreen,
  Recipe: RecipeScreen,
  Settings: SettingsScreen,
  Solver: SolverScreen,
  Tip: TipScreen,
}

export function getTabRouteName(rootScreenName) {
  return `${rootScreenName}Tab`
}
