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
};
