/** The sections of the About page, for a device whose accounts come from `providerName`. */
export function listAboutTopics(providerName) {
  return [
    {
      title: 'Yours for good',
      paragraphs: [
        'Pinfolio is a one-time purchase. It has no subscription, no ads, no analytics and no tracking.',
      ],
    },
    {
      title: 'Where your places are stored',
      paragraphs: [
        'Your themes, places and photos are stored on this device, and work without a connection. The device’s own backup can include them.',
        'With sync on, a copy, unsaved drafts included, is also stored in Pinfolio’s database on Google’s Firebase servers. No other user can read it. It is encrypted on the way and in storage, but not end to end.',
        'Your account is an identifier and nothing else: Pinfolio keeps neither your name nor your email address. “Delete cloud data” in Settings erases the account and its copy.',
      ],
    },
    {
      title: 'When Pinfolio goes online',
      items: [
        {
          icon: 'sync-outline',
          title: 'Sign-in and sync',
          caption: `Only once you turn sync on. ${providerName} confirms who you are, and your changes travel through Firebase.`,
        },
        {
          icon: 'search-outline',
          title: 'Address search',
          caption:
            'What you search for, a nearby position and the pins that you drop go through Pinfolio’s server to a search service, which isn’t told who you are.',
        },
        {
          icon: 'map-outline',
          title: 'Maps',
          caption: `${providerName} Maps supplies the map of the area that you look at.`,
        },
      ],
      paragraphs: [
        'Imports, exports, PDFs and backups are made on this device. They leave it only when you share them.',
      ],
    },
    {
      title: 'Credits',
      paragraphs: [
        'Address search uses Photon, with data © OpenStreetMap contributors under the Open Database License. The typeface is Geist and the icons are Ionicons.',
      ],
      link: { label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' },
    },
  ];
}
