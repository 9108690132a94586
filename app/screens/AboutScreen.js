import Constants from 'expo-constants'
import { Fragment } from 'react'

import { CREDIT_SECTIONS } from '../components/about/credits'
import { FactRow } from '../components/about/FactRow'
import { Notice } from '../components/about/Notice'
import { MarkBanner } from '../components/core/MarkBanner'
import { MenuList } from '../components/core/MenuList'
import { ScrollScreen } from '../components/core/Screen'
import { SectionHeader } from '../components/core/SectionHeader'
import { useStores } from '../context/StoreContext'

export function AboutScreen() {
  const { datasetVersion, gameVersion } = useStores().dataset.manifest

  return (
    <ScrollScreen title='About'>
      <MarkBanner title='Starladle' message='Offline recipes for No Man’s Sky' />
      <Notice
        icon='account-heart-outline'
        title='Unofficial and fan-made'
        message='Starladle is not affiliated with or endorsed by Hello Games. No Man’s Sky and its item names belong to Hello Games. The app uses none of the game’s artwork.'
      />
      <Notice
        icon='shield-check-outline'
        title='Your privacy'
        message='Starladle has no ads or tracking and collects no data. Your searches and questions are answered on this device. Only tips and your device’s own sync and backup use the network.'
      />
      <SectionHeader title='Versions' />
      <MenuList>
        <FactRow title='App' value={Constants.expoConfig?.version} />
        <FactRow title='Recipe data' value={datasetVersion} />
        <FactRow title='No Man’s Sky' value={gameVersion} />
      </MenuList>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <MenuList>
            {credits.map(credit => (
              <FactRow key={credit.title} {...credit} />
            ))}
          </MenuList>
        </Fragment>
      ))}
    </ScrollScreen>
  )
}
