export const news = {
  news: {
    none: 'No articles yet',
    noneHint: 'Pull down to check again.',
    share: 'Share article',
    withdrawn: 'This article was withdrawn',
    withdrawnHint: 'The newspaper no longer publishes it.',
    byline: 'By {{author}}',
  },
  publisher: { heading: 'Published by', contact: 'Contact: {{contact}}' },
  more: {
    Pool: 'Predict scores and earn points',
    Injuries: 'Who is out or in doubt',
    Transfers: 'World Cup players on the move',
    Settings: 'Theme, language, alerts and backup',
    Privacy: 'Nothing about you leaves this phone',
  },
};
