// Field names and keywords stay as the file has them.
export const spanish = {
  line: 'línea {{line}}',

  parts: {
    file: 'archivo',
    name: 'nombre del archivo',
    folder: 'carpeta',
    size: 'tamaño',
    place: 'ubicación',
    encoding: 'codificación',
    frontMatter: 'encabezado',
    body: 'texto',
    picture: 'imagen',
  },

  outcomes: {
    goalCounts: 'El gol sí cuenta',
    kickCounts: 'El penal sí cuenta',
    cardLeftOut: 'La tarjeta no se publica',
    lineLeftOut: 'La línea no se publica',
    goalMissing: 'ESTE GOL FALTA EN EL MARCADOR',
    goalMayBeMissing: 'SI ES UN GOL, FALTA EN EL MARCADOR',
    kickMissing: 'ESTE PENAL FALTA EN LA TANDA',
  },

  causes: {
    // Files and folders
    empty: 'está vacío',
    unreadable: 'no se puede leer ({{error}})',
    notUtf8: 'no es UTF-8; guarda el archivo como UTF-8',
    conflictMarkers:
      'aquí se mezclaron dos versiones; deja una y borra las líneas de <<<<<<<, ======= y >>>>>>>',
    codeFence: 'se pegó una línea de ``` junto con el texto; bórrala, y también lo que quede fuera de ella',
    tooLarge: '{{size}} bytes pasan del límite de {{limit}}',
    tooManyFiles: 'pasa del límite de {{limit}} para {{kind}}',
    misplaced: 'aquí no se lee; la raíz de la carpeta solo lleva {{places}}',
    notAFile: 'no es un archivo; las subcarpetas no se leen',
    wrongEnding: 'debe terminar en {{endings}} o {{lastEnding}}',
    badFileName: 'debe tener de 1 a 120 letras o cifras, y no ser una palabra reservada',
    duplicateId: '{{file}} también tiene el id “{{id}}” y es el que se lee; quita uno de los dos',
    notMatchNumber: 'debe ser el número del partido, como m12.yaml',
    notTeamCode: 'debe ser el código de tres letras de la selección',
    idDiffers: 'no coincide con el nombre del archivo, {{id}}',
    matchDeleted: 'se borró; repón cualquier copia y la mesa ofrecerá las anotaciones que le falten',
    folderMissing: 'no está; se sigue publicando lo último que se leyó',
    folderUnreadable: 'no se puede leer ({{error}}); se sigue publicando lo último que se leyó',

    // Syntax
    syntax: 'no se puede leer desde aquí; revisa las comas, las comillas y las llaves',
    tooManyBrokenLines: 'tiene demasiadas líneas ilegibles; ¿es el archivo de un partido?',
    endsMidLine: 'el archivo se corta en mitad de esta línea',
    cutShort: 'falta; ¿está cortado el archivo?',
    noFrontMatter: 'debe abrir el archivo, entre dos líneas de ---',
    secondRecord: 'una línea de --- abre otro registro; dale a cada uno su archivo',
    noSpaceAfterColon: 'deja un espacio tras los dos puntos, como en “{{example}}”',
    unclosedBracket: 'se abre { o [ y no se cierra',
    unopenedBracket: 'se cierra } o ] sin haberse abierto',
    noComma: 'pon una coma entre “{{before}}” y “{{after}}”',
    unclosedQuote: 'se abren comillas y no se cierran',
    notAnEntry: 'escríbelo como { nombre: valor, nombre: valor }',
    notAField: 'escríbelo como “nombre: valor”, con un espacio tras los dos puntos',
    needsQuotes: 'pon entre comillas un valor que lleve “: ” o empiece por un signo',
    specialSign: 'aquí un signo tiene su propio significado; pon el valor entre comillas: {{example}}',
    startsComment: '“ #” abre un comentario; pon entre comillas un valor que lo lleve',
    takenForComment:
      '“{{comment}}” se toma por un comentario y no se publica; para mostrarlo, escribe {{example}}, o si no ponlo en su propia línea',
    unknownAlias: 'escribe el valor, entre comillas si empieza por *',
    tabIndent: 'lleva un tabulador; sangra con espacios',
    wrongIndent: 'esta línea o la siguiente está mal sangrada; revisa sus espacios iniciales',
    entryOutsideList:
      'esta anotación no está en ninguna lista; debe seguir a “events:” o a la anotación anterior',
    joinedEntries: 'tiene más de una anotación; empieza cada una en su línea, con “- ”',
    looseNumber: 'está suelto; entre { y }, separa los números con espacios',
    unusualLayout: 'está escrito de una forma poco común',

    // Fields
    missing: 'falta',
    unknownField: 'aquí no es un campo; los campos son {{names}}',
    givenTwice: 'está repetido',
    nameGivenTwice: '“{{name}}” está repetido; deja uno',
    notOneValue: 'debe ser un solo valor, no una lista ni un grupo de campos; ponlo entre comillas',
    notAGroup: 'debe ser un grupo de campos “nombre: valor”',
    notAList: 'debe ser una lista, con “- ” antes de cada anotación',
    tooManyEntries: 'pasa del límite de {{limit}} anotaciones',
    onlyForType: 'solo va en un {{type}}',
    onlyForCard: 'solo va en una tarjeta',

    // Values
    tooLong: '“{{typed}}” pasa del límite de {{limit}} caracteres',
    notWhole: '“{{typed}}” debe ser un número entero de {{least}} a {{limit}}',
    notOneOf: '“{{typed}}” debe ser uno de {{words}}',
    notYesOrNo: '“{{typed}}” debe ser sí o no',
    notCurrency: '“{{typed}}” debe ser como USD o VES',
    notWebsite: '“{{typed}}” debe ser una dirección https, como https://example.com',
    notAmount: '“{{typed}}” debe ser un número como 1500 o 1500,50',
    ambiguousAmount: '“{{typed}}” se puede leer de dos maneras; escribe {{larger}} o {{smaller}}',
    notDay: '“{{typed}}” debe ser un día con el año delante, como 2026-06-24',
    ambiguousDay:
      '“{{typed}}” se puede leer con el día o el mes delante; escribe primero el año, como 2026-06-24',
    notInstant: '“{{typed}}” debe ser una fecha y hora con su zona, como 2026-06-24T18:00-04:00',
    noZone: '“{{typed}}” no tiene zona horaria; añade Z para UTC, o una diferencia como -04:00',
    unrealOffset: '“{{typed}}” tiene una diferencia horaria que no existe; van de -12:00 a +14:00',
    unrealDate: '“{{typed}}” no es una fecha y hora real',
    notMinute: '“{{typed}}” debe ser un minuto hasta el 120, como 67, o tiempo añadido, como 45+2',
    notSlot: 'debe ser como 1A, 2B, 3ABCDF, W74 o L101',
    reservedWord: 'está vacío o es una palabra reservada',
    notEleven: 'deben ser once dorsales distintos',
    unknownFlag: '“{{typed}}” no es una bandera del paquete circle-flags, como mx o gb-sct',
    notShirt: 'debe ser un dorsal de 1 a 99',
    shirtTaken: 'también es el dorsal de otro jugador',
    noName: 'no tiene nombre',

    // Articles and pictures
    deadLink:
      'el enlace a “{{address}}” se muestra como texto; la app solo abre direcciones que empiezan por https://',
    referencePicture: 'escribe una imagen como ![descripción](nombre del archivo)',
    foreignPicture: '“{{name}}” está en otro servidor y no se publica; pon el archivo en pictures/',
    unknownPicture: 'pictures/ no tiene “{{name}}”, así que no se publica',
    brokenPicture: 'debe ser una imagen completa de {{megapixels}} megapíxeles como máximo',

    // Players
    unknownPlayer: 'jugador desconocido: ninguna plantilla de teams/ tiene a “{{id}}”',
    alreadyOff: '“{{player}}” ya salió de la cancha',
    neverOn: '“{{player}}” no fue titular ni ha entrado',
    namedTwice: '“{{player}}” aparece dos veces en la línea',
    alreadyOn: '“{{player}}” ya está jugando; player es quien entra',
    alreadySentOff: '“{{player}}” ya fue expulsado',
    alreadyBooked: '“{{player}}” ya tiene amarilla; escribe SECOND_YELLOW si fue expulsado',
    noFirstYellow: '“{{player}}” no tiene una amarilla anterior',
    bannedPlayer:
      '“{{player}}” está sancionado para este partido por una tarjeta del {{match}}; si le levantaron la sanción, pon ban: 0 en esa tarjeta',

    // Scores and statistics
    goalsDisagree:
      'el marcador es {{stated}}, pero los goles anotados dan {{counted}}; corrígelo, o borra homeScore y awayScore',
    kicksDisagree:
      'el marcador es {{stated}}, pero los penales anotados dan {{counted}}; corrígelo, o borra homePens y awayPens',
    oneSideOnly: 'falta; pon los dos lados o ninguno',
    repeatedGoal: 'repite un gol del mismo minuto, y cuentan los dos; ¿es el mismo?',
    goalBeforeKickoff: 'es {{status}}, pero hay un gol anotado',
    finishedWithoutScore: 'es FINISHED sin marcador; anota los goles, o pon homeScore y awayScore',
    finishedWithoutWinner:
      'es FINISHED con {{score}} y sin ganador; una eliminatoria necesita un gol o una tanda de penales',
    awardedWithoutResult: 'necesita el marcador concedido, en homeScore y awayScore',
    shootoutUndecided: 'es FINISHED, pero la tanda no está decidida',
    needlessShootout: 'solo va en una eliminatoria empatada',
    kickOutOfTurn: '“{{team}}” también cobró el penal anterior',
    kickAfterDecision: 'llega con la tanda ya decidida',
    possessionSum: '{{home}} y {{away}} suman {{sum}}, no 100',
    moreOnTarget: '{{shotsOnTarget}} es más que los {{shots}} tiros',

    // Teams
    unknownTeam: 'selección desconocida: teams/ no tiene “{{id}}”',
    unknownMatch: 'partido desconocido: matches/ no tiene “{{id}}”',
    notPlaying: '“{{team}}” no juega en este partido',
    notKnownToPlay: 'no consta que “{{team}}” juegue en este partido',
    cannotTakeSlot: '“{{team}}” no puede ocupar el puesto {{slot}}',
    slotGoesToAnother: '“{{team}}” no puede ocupar el puesto {{slot}}, que es de “{{other}}”',
    groupIncomplete: 'queda vacío hasta que el grupo {{group}} tenga sus cuatro selecciones y seis partidos',
    slotUndecided: 'falta, y el puesto {{slot}} no está decidido; el partido ya necesita sus selecciones',
    noSlot: 'falta, y no hay puesto; el partido ya necesita sus selecciones',
    playsItself: 'también es el local',
    wrongGroup: '“{{team}}” está en el grupo {{actual}}, no en el {{group}}',
    playsTwice: '“{{team}}” también juega el {{match}}, en la misma ronda',
    drawDecides:
      'solo el orden del sorteo decide los puestos finales de {{teams}}; pon a cada una su puesto en el ranking mundial',

    // Time
    noExtraTimeInGroup: 'en la fase de grupos no hay prórroga',
    minutePastGroupMatch: 'en la fase de grupos no hay prórroga; escribe {{example}}',
    minutePastNormalTime: 'no ha empezado la prórroga; escribe {{example}}',
    minuteAhead:
      'el reloj del partido no ha llegado al {{minute}}; corrígelo, o escribe el tiempo añadido como 45+2',
    endsBeforeStart: 'termina antes de empezar',
    overlapsLastPeriod: 'empieza antes de que termine el anterior',
    scheduledButStarted: 'es SCHEDULED, pero ya empezó un tiempo',
    kickoffOverdue:
      'sigue en SCHEDULED más de {{minutes}} minutos después de su hora; inicia el partido, aplázalo o cambia su hora',
    suspensionNotListed: 'necesita la hora de inicio de esta interrupción, para que el minuto se detenga',
    startedTooEarly: 'es {{status}}, pero el partido no empieza hasta {{kickoff}}',
    neverFinished: 'sigue en {{status}} horas después de su última anotación; ¿ya terminó el partido?',
    stampInFuture: 'tiene una hora que aún no llega; revisa su fecha y su zona',
    periodOverrun: 'lleva {{minutes}} minutos de añadido; termínalo',
  },
};
