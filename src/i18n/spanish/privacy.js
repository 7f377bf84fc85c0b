export const privacy = {
  privacy: {
    promise: 'La app no recoge datos de sus usuarios ni los comparte con terceros.',
    detail:
      'No hay cuenta, publicidad ni rastreo. Tus pronósticos, favoritas y ajustes se quedan en este teléfono y fuera de su respaldo en la nube. Tus pronósticos solo salen en un mensaje o un respaldo que tú envíes.',
    stored: 'Guardado en este teléfono',
    counts: {
      predictions: 'Pronósticos',
      drafts: 'Pronósticos sin guardar',
      players: 'Otros jugadores',
      favourites: 'Selecciones favoritas',
      followed: 'Partidos seguidos',
      reminders: 'Recordatorios programados',
      matches: 'Partidos',
      articles: 'Artículos',
      pages: 'Otras páginas',
      images: 'Imágenes',
      files: 'Archivos temporales',
    },
    alsoStored: 'También tus ajustes y la hora de la última actualización.',
    address: 'La única dirección con la que habla la app',
    addressDetail:
      'La app solo lee de ella. Como todo servidor, ve tu dirección de internet y la página pedida mientras responde, y no guarda registro de ellas.',
    stream: 'Todos reciben los mismos marcadores en vivo',
    streamDetail:
      'Una sola señal trae todos los partidos en juego, así que el servidor no sabe cuál miras. Solo cuando no está disponible, la app pide el partido que tienes abierto.',
    requests: 'Solicitudes desde que abriste la app: {{count}}',
    requestsDetail: 'Se muestran las últimas 500. La lista solo vive en la memoria.',
    erase: 'Borrar todo en este teléfono',
    eraseConfirm: 'Borrar',
    eraseBody:
      'Se borran tus pronósticos, los otros jugadores, tus ajustes y recordatorios, y todas las páginas, imágenes y archivos temporales guardados. No se puede deshacer.',
    erased: 'Se borró todo.',
    eraseFailed: 'Algunas cosas no se pudieron borrar. Vuelve a intentarlo.',
  },
};
