export const CREDIT_SECTIONS = [
  {
    title: 'Data',
    credits: [
      {
        title: 'Recipes, values and colours',
        description:
          'From the game tables published in NMS-Handbook by ApexFatality93. Checked against nms-crafting-guide by Topl1nk and the AssistantNMS app.',
      },
      { title: 'Item names', description: 'From the game’s language tables, published in NMSE by vectorcmdr.' },
      {
        title: 'Groups and descriptions',
        description: 'Written and translated for Starladle by a language model, and not checked in the game.',
      },
    ],
  },
  {
    title: 'Word lists for Ask',
    credits: [
      { title: 'English', description: 'SCOWL, © Kevin Atkinson. SCOWL licence.' },
      { title: 'Dutch', description: '© OpenTaal. CC BY 3.0.' },
      { title: 'French', description: 'Olivier R.’s Grammalecte. MPL 2.0.' },
      { title: 'German', description: 'german-wordlist, by enz. CC0 1.0.' },
      { title: 'Italian', description: 'Tesseract, © Hewlett Packard Company and Google Inc. Apache License 2.0.' },
      { title: 'Polish', description: 'Debian’s wpolish. CC BY 4.0.' },
      { title: 'Portuguese', description: 'VERO, © Raimundo Santos Moura. MPL.\nDebian’s wportuguese. MPL 1.1.' },
      { title: 'Russian', description: '© Alexander I. Lebedev. BSD-style licence.' },
      { title: 'Spanish', description: '© Santiago Bosio. MPL 1.1.\nDebian’s wspanish. Public domain.' },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      { title: 'EB Garamond', description: '© 2017 The EB Garamond Project Authors. SIL Open Font License 1.1.' },
      {
        title: 'Atkinson Hyperlegible',
        description: '© 2020 Braille Institute of America, Inc. SIL Open Font License 1.1.',
      },
      { title: 'Material Design Icons', description: 'By the Pictogrammers group. Apache License 2.0.' },
    ],
  },
]
