import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useLayout } from '../../context/LayoutContext'
import { useIsPageSelected } from '../../context/PaneContext'
import { useStores } from '../../context/StoreContext'
import { listSections } from '../../domain/guide/chapters'
import { selectLocalizedText } from '../../domain/language/localizedText'
import { useOpenPage } from '../../hooks/useOpenPage'
import { createStylesHook } from '../../style/createStylesHook'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { ChapterCover } from './ChapterCover'

const SectionLink = observer(function SectionLink({ section, number, onPress }) {
  const styles = useStyles()
  const { isLargeText } = useLayout()
  const { text, langCode } = selectLocalizedText(section.title, useStores().settings.nameLang)

  return (
    <Touchable
      aria-label={`${number}. ${text}`}
      accessibilityLanguage={langCode}
      onPress={onPress}
      style={[styles.link, !isLargeText && styles.inset, number > 1 && styles.divided]}
    >
      {!isLargeText && (
        <Text variant='heading' color='primary'>
          {number}
        </Text>
      )}
      <Text langCode={langCode} style={styles.title}>
        {text}
      </Text>
      <Icon name='chevron-right' />
    </Touchable>
  )
})

/** A chapter's cover and its list of sections. Each opens the chapter at that point. */
export function ChapterContents({ chapter, number }) {
  const sections = listSections(useStores().dataset.guide, chapter.id)
  const openPage = useOpenPage()
  const isSelected = useIsPageSelected('GuideChapter', { chapterId: chapter.id })
  const openChapter = sectionId => openPage('GuideChapter', { chapterId: chapter.id, sectionId })

  return (
    <View>
      <ChapterCover
        chapter={chapter}
        caption={`Chapter ${number}`}
        isSelected={isSelected}
        onPress={() => openChapter()}
      />
      {sections.map((section, index) => (
        <SectionLink key={section.id} section={section} number={index + 1} onPress={() => openChapter(section.id)} />
      ))}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, paddingVertical: SPACING.gap },
  inset: { marginLeft: SPACING.screen, marginRight: SPACING.gap },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  title: { flex: 1, minWidth: 0 },
}))
