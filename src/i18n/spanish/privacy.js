export const privacy = {
  privacy: {
    policyHint: 'Léela completa en tu navegador',
    stored: 'Guardado en este teléfono',
    kinds: {
      poolName: 'Tu nombre en la quiniela',
      playerId: 'Tu ID de jugador',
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
    alsoStored:
      'También tus ajustes, los últimos pronósticos que enviaste, qué pronósticos y jugadores quitaste y la hora de la última actualización.',
    address: 'La única dirección que usa la app',
    requests: 'Solicitudes de esta sesión: {{count}}',
    moreRequests: 'Ver solicitudes anteriores',
    requestsDetail: 'Se muestran las últimas 500. La lista solo vive en la memoria.',
    erase: 'Borrar todo en este teléfono',
    eraseConfirm: 'Borrar',
    eraseBody:
      'Se borran tus pronósticos, tu nombre y tu ID de jugador, los otros jugadores, tus ajustes y recordatorios, y todas las páginas, imágenes y archivos temporales guardados. No se puede deshacer.',
    erased: 'Se borró todo.',
    eraseFailed: 'Algunas cosas no se pudieron borrar. Vuelve a intentarlo.',
  },
};
