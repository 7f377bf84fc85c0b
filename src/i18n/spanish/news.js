export const news = {
  news: {
    none: 'Aún no hay artículos',
    noneHint: 'Desliza hacia abajo para volver a buscar.',
    share: 'Compartir artículo',
    withdrawn: 'Este artículo fue retirado',
    withdrawnHint: 'El periódico ya no lo publica.',
    byline: 'Por {{author}}',
  },
  publisher: { heading: 'Publicado por', contact: 'Contacto: {{contact}}' },
};
