// The privacy policy's only copy. The feed serves all of it, and the Privacy screen quotes it.

export const POLICY_PATH = '/privacy';

export const privacyPolicy = {
  es: {
    languageName: 'Español',
    title: 'Política de privacidad',
    publishedBy: 'Responsable',
    contact: 'Contacto',
    promise: 'La app no recoge datos de sus usuarios ni los comparte con terceros.',
    summary:
      'No hay cuenta, publicidad, analítica ni informes de fallos. Tus pronósticos solo salen del teléfono en un mensaje o un respaldo que tú envíes.',
    sections: {
      stored: {
        heading: 'Qué se queda en tu teléfono',
        text: 'Tus pronósticos y cuáles borraste, tu nombre y tu ID de jugador en la quiniela, los otros jugadores, tus selecciones favoritas, los partidos que sigues, tus ajustes y una copia del torneo y de las noticias para leer sin conexión. La app los deja fuera del respaldo en la nube. Las alertas y los recordatorios se crean en el teléfono, sin ningún servicio externo.',
      },
      requests: {
        heading: 'Todos piden lo mismo',
        text: 'La app solo lee del servidor del periódico, y no envía cookies, identificadores, idioma ni zona horaria. Cada teléfono descarga el torneo entero y los artículos recientes, así que dos personas hacen las mismas solicitudes, abran el partido, la selección o el jugador que abran.',
      },
      server: {
        heading: 'Qué puede ver un servidor',
        text: 'Tu dirección de internet, cuándo abres o actualizas la app, más o menos cuándo la abriste por última vez, las fotos de noticias que miras (y con ellas de qué artículo son) y un artículo antiguo si lo abres. El servidor del periódico no guarda registro de nada de esto. Tu operadora puede ver que te conectas a él.',
      },
      sharing: {
        heading: 'Qué decides enviar tú',
        text: 'Al compartir un artículo, tus pronósticos, la clasificación o un respaldo, los entregas a la app que elijas. Un enlace se abre en tu navegador solo cuando lo tocas.',
      },
      family: {
        heading: 'Qué lleva un mensaje de la quiniela',
        text: 'El nombre que elegiste, todos tus pronósticos, la hora de envío, un número de serie y tu ID de jugador. No va cifrado. El ID se crea al azar en tu teléfono y no dice nada de él. La app nunca lee el portapapeles. De lo que pegas guarda el último mensaje de cada jugador, y nada más del chat. De un jugador que quitas solo conserva su ID.',
      },
      erasing: {
        heading: 'Cómo comprobarlo y borrar',
        text: 'En Más → Privacidad ves lo que hay guardado y cada solicitud hecha desde que abriste la app. Allí mismo puedes borrarlo todo. Desinstalar la app también lo borra.',
      },
    },
  },
  en: {
    languageName: 'English',
    title: 'Privacy policy',
    publishedBy: 'Publisher',
    contact: 'Contact',
    promise: 'The app collects no user data and shares none with third parties.',
    summary:
      'There is no account, advertising, analytics or crash reporting. Your predictions leave the phone only in a message or a backup that you send.',
    sections: {
      stored: {
        heading: 'What stays on your phone',
        text: 'Your predictions and which ones you deleted, your pool name and player id, the other players, your favourite teams, followed matches and settings, and a copy of the tournament and the news for reading offline. The app keeps them out of your phone’s cloud backup. Alerts and reminders are made on the phone, with no push service.',
      },
      requests: {
        heading: 'Everyone makes the same requests',
        text: 'The app only reads from the newspaper’s server, and sends no cookie, identifier, language or time zone. Every phone downloads the whole tournament and the recent articles, so two fans make the same requests whichever match, team or player they open.',
      },
      server: {
        heading: 'What a server can still see',
        text: 'Your internet address, when you open or refresh the app, roughly when you last did, the news pictures that you look at (and so which article they belong to), and an old article if you open one. The newspaper’s server keeps no record of any of this. Your network provider can see that you connect to it.',
      },
      sharing: {
        heading: 'What you choose to send',
        text: 'Sharing an article, your picks, the ranking or a backup hands it to the app that you pick. A link opens in your browser only when you tap it.',
      },
      family: {
        heading: 'What a pool message holds',
        text: 'The name that you chose, all your picks, the time of sending, a serial number and your player id. It is not encrypted. The id is made at random on your phone, and says nothing about it. The app never reads the clipboard. Of what you paste, it keeps each player’s latest message and nothing else from the chat. Of a player whom you remove, it keeps only the id.',
      },
      erasing: {
        heading: 'Checking and erasing',
        text: 'More → Privacy shows what is stored, and each request since you opened the app. You can erase everything there. Uninstalling the app erases it too.',
      },
    },
  },
};
