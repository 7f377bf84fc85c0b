export const spanish = {
  menu: '¿Qué quieres publicar?',
  unfinished: 'Sin terminar',
  back: 'Volver',
  loading: 'Cargando…',
  search: 'Buscar',
  nothingFound: 'Nada coincide. Prueba con otra palabra.',
  searchForMore: 'Busca para encontrar lo más antiguo.',
  savedBy: (editor) => `guardó ${editor}`,
  sample: 'ejemplo',
  hasFaults: 'Tiene algo por arreglar',
  choose: 'Elige…',
  none: 'Sin indicar',
  missing: 'Falta este dato.',
  save: 'Guardar',
  saving: 'Guardando…',
  cancel: 'Cancelar',

  discard: {
    offer: 'Descartar cambios',
    question: '¿Descartar lo que escribiste? No se puede recuperar.',
    confirm: 'Sí, descartar',
  },

  withdraw: {
    offer: 'Retirar de la app',
    question: '¿Retirarlo? Los lectores dejarán de verlo.',
    confirm: 'Sí, retirar',
  },

  receipts: {
    saved: (name) => `Publicado: ${name}`,
    held: (name, time) => `Programado para el ${time}: ${name}`,
    withdrawn: (name) => `Retirado de la app: ${name}`,
  },

  notices: {
    notOpened: 'La mesa no responde. Prueba otra vez en un momento.',
    alreadyWithdrawn: 'Otra persona ya lo retiró.',
  },

  lostWithdrawal: 'Se retiró y volvió a salir',
  duplicate: (by) =>
    `No se guardó: parece que ya se publicó (${by}). Si lo tuyo es distinto, guarda otra vez.`,

  refusals: {
    lostFirst: 'No se guardó: primero repón o deja fuera lo que se perdió, aquí arriba.',
    invalid: 'No se guardó. Revisa lo señalado.',
    changed: 'No se guardó: otra persona cambió lo mismo. Elige qué queda y guarda otra vez.',
    changedBeforeWithdrawal: 'No se retiró: otra persona acaba de cambiarlo. Revísalo primero.',
    withdrawn: 'No se guardó: otra persona lo retiró. Si guardas otra vez, se publica como nuevo.',
    unreadable: 'No se puede leer el archivo. Hay que arreglarlo a mano, o retirarlo y escribirlo de nuevo.',
    unwritable: 'No se pudo escribir el archivo. Avisa al técnico: lo tuyo sigue aquí.',
    tooLarge: 'No se guardó: el texto es demasiado largo.',
    squadChanged: 'Ese dorsal ya es de otro jugador. Elígelo de nuevo.',
    hasPlayed:
      'El que sale ya jugó con este dorsal, y sus partidos pasarían al nuevo. Elige un dorsal libre.',
    away: 'La mesa no respondió. Lo tuyo sigue aquí: prueba otra vez, que no saldrá dos veces.',
    locked: 'Esta dirección ya no abre la mesa. Abre tu enlace nuevo: lo tuyo te espera allí.',
    defect: 'La mesa falló. Avisa al técnico: lo tuyo sigue aquí.',
  },

  clash: {
    title: 'Otra persona guardó esto',
    nothing: '(vacío)',
    both: 'Conservar los dos',
    theirs: 'Usar lo suyo',
    mine: 'Usar lo mío',
  },

  photo: {
    choose: 'Elegir una foto',
    change: 'Cambiar la foto',
    remove: 'Quitar',
    sending: 'Enviando la foto…',
    chosen: 'La foto elegida',
    notPhoto: 'Ese archivo no es un JPEG, PNG ni WebP. Elige otro.',
    tooLarge: 'La foto pasa de 20 MB. Elige una más ligera.',
    brokenPhoto: 'La foto está incompleta o pasa de 110 megapíxeles. Elige otra.',
    notSent: 'La foto no llegó a la mesa. Elígela otra vez.',
  },
  categories: ['Previa', 'Crónica', 'Análisis', 'Última hora'],

  options: {
    OUT: 'Baja',
    DOUBTFUL: 'En duda',
    RUMOUR: 'Rumor',
    AGREED: 'Acordado',
    OFFICIAL: 'Oficial',
    GK: 'Portero',
    DF: 'Defensa',
    MF: 'Mediocampista',
    FW: 'Delantero',
  },

  // A field is `[label, hint]`. These are shared by several forms.
  fields: {
    team: ['Selección'],
    player: ['Jugador'],
    status: ['Estado'],
    sample: ['Es un ejemplo', 'La app lo señala como ejemplo. Desmárcalo si ya es real.'],
  },

  kinds: {
    articles: {
      title: 'Noticias',
      about: 'Previas, crónicas y sus fotos',
      one: 'Noticia',
      add: 'Nueva noticia',
      empty: 'Aún no hay noticias. Escribe la primera.',
      fields: {
        title: ['Titular'],
        body: ['Texto', 'Deja una línea en blanco entre párrafos. Escribe **así** para negrita.'],
        image: ['Foto', 'Opcional. Se publica sin su ubicación.'],
        category: ['Sección'],
        author: ['Firma'],
        publishedAt: [
          'Fecha de publicación',
          'Déjala vacía para publicar ya. Con una hora futura, espera hasta entonces.',
        ],
        important: ['Importante', 'Avisa a los lectores que pidieron alertas de noticias.'],
      },
    },
    availability: {
      title: 'Bajas y dudas',
      about: 'Lesiones y otras ausencias',
      one: 'Baja o duda',
      add: 'Nueva baja o duda',
      empty: 'No hay bajas anotadas. Las sanciones por tarjetas salen solas.',
      fields: {
        reason: ['Motivo'],
        expectedReturnMatchId: ['Regreso previsto', 'Opcional. La nota se quita sola cuando vuelve a jugar.'],
      },
    },
    transfers: {
      title: 'Fichajes',
      about: 'Rumores, acuerdos y anuncios',
      one: 'Fichaje',
      add: 'Nuevo fichaje',
      empty: 'Aún no hay fichajes. Anota el primero.',
      fields: {
        playerId: ['Jugador', 'Si no está en el Mundial, escribe solo su nombre.'],
        playerName: ['Nombre del jugador'],
        fromClub: ['Club de origen'],
        toClub: ['Club de destino'],
        feeText: ['Costo', 'Opcional. Por ejemplo: 10 millones de euros.'],
        date: ['Fecha', 'Déjala vacía para usar la de hoy.'],
      },
    },
    jackpot: {
      title: 'Pote',
      about: 'El premio de la quiniela y sus bases',
      one: 'Pote',
      fields: {
        amount: ['Monto', 'Por ejemplo: 1500 o 1500,50.'],
        currency: ['Moneda', 'Tres letras, como USD o VES.'],
        howToEnter: ['Cómo participar', 'Opcional.'],
        rules: ['Bases del concurso', 'Opcional. Las tiendas de apps las exigen si hay premio.'],
      },
    },
    teams: {
      title: 'Plantillas',
      about: 'Reemplazar a un convocado',
      one: 'Reemplazo en una plantilla',
      fields: {
        player: ['Jugador que sale', 'Si está anotado como baja, la nota conserva su nombre.'],
        name: ['Nombre del que entra'],
        position: ['Posición'],
        number: ['Dorsal', 'El mismo, salvo que el que sale ya haya jugado: entonces, uno libre.'],
      },
    },
    publisher: {
      title: 'El periódico',
      about: 'Su nombre, su web y su contacto',
      one: 'El periódico',
      fields: {
        name: ['Nombre'],
        website: ['Sitio web', 'Opcional. Por ejemplo: example.com.'],
        contact: ['Contacto', 'Opcional. Un correo o un teléfono.'],
      },
    },
  },
};
