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
  more: {
    Pool: 'Pronostica marcadores y suma puntos',
    Injuries: 'Quién es baja o está en duda',
    Transfers: 'Mundialistas que cambian de club',
    Settings: 'Tema, idioma, alertas y respaldo',
    Privacy: 'Nada sobre ti sale de este teléfono',
  },
};
