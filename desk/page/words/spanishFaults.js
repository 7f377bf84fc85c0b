// The faults of match and team files. Field names and keywords stay as the file has them.
export const spanishFaults = {
  'line %:': 'línea %:',
  'name of file:': 'nombre del archivo:',
  'file:': 'archivo:',
  'folder:': 'carpeta:',
  'size:': 'tamaño:',
  'place:': 'ubicación:',
  'encoding:': 'codificación:',

  // What becomes of the line
  'The goal still counts': 'El gol sí cuenta',
  'The kick still counts': 'El penal sí cuenta',
  'The card is left out': 'La tarjeta no se publica',
  'The line is left out': 'La línea no se publica',
  'THIS GOAL IS': 'ESTE GOL',
  'IF THIS IS A GOAL, IT IS': 'SI ES UN GOL,',
  'MISSING FROM THE SCORE': 'FALTA EN EL MARCADOR',
  'THIS KICK IS MISSING FROM THE SHOOT-OUT': 'ESTE PENAL FALTA EN LA TANDA',

  // Files
  'is not UTF-8; save the file as UTF-8': 'no es UTF-8; guarda el archivo como UTF-8',
  'two versions were merged here; keep one, and delete the lines of <<<<<<<, ======= and':
    'aquí se mezclaron dos versiones; deja una y borra las líneas de <<<<<<<, ======= y',
  'is empty': 'está vacío',
  'cannot be read': 'no se puede leer',
  'cannot be read from here; check its commas, quotes and brackets':
    'no se puede leer desde aquí; revisa las comas, las comillas y las llaves',
  'has too many lines that cannot be read; is it a match file?':
    'tiene demasiadas líneas ilegibles; ¿es el archivo de un partido?',
  'the file stops in the middle of this line': 'el archivo se corta en mitad de esta línea',
  'is missing; is the file cut short?': 'falta; ¿está cortado el archivo?',
  'is over the limit of': 'pasa del límite de',
  'is over the limit of % characters': 'pasa del límite de % caracteres',
  'is over the limit of % entries': 'pasa del límite de % anotaciones',
  'is past the limit of % for': 'pasa del límite de % para',
  'is not read here; the top of the folder holds': 'aquí no se lee; la raíz de la carpeta solo lleva',
  'is not a file; a folder within this one is not read': 'no es un archivo; las subcarpetas no se leen',
  'must end in': 'debe terminar en',
  'has the id % too, and is the one read; remove one of them':
    'también tiene el id % y es el que se lee; quita uno de los dos',
  'must be the match’s number, such as': 'debe ser el número del partido, como',
  'must be the team’s three-letter code': 'debe ser el código de tres letras de la selección',
  'differs from the file’s name': 'no coincide con el nombre del archivo',
  'matches/ has no': 'matches/ no tiene',

  // Typing
  'put a space after the colon, as in': 'deja un espacio tras los dos puntos, como en',
  'a { or [ is opened and never closed': 'se abre { o [ y no se cierra',
  'a } or ] is closed and was never opened': 'se cierra } o ] sin haberse abierto',
  'put a comma between % and %': 'pon una coma entre % y %',
  'a quotation mark is opened and never closed': 'se abren comillas y no se cierran',
  'a quotation mark is opened and not closed': 'se abren comillas y no se cierran',
  'write it as { name: value, name: value }': 'escríbelo como { nombre: valor, nombre: valor }',
  'write it as “name: value”': 'escríbelo como “nombre: valor”',
  'write each line as “name: value”, with a space after the colon':
    'escribe cada línea como “nombre: valor”, con un espacio tras los dos puntos',
  'put quotes around a value that holds “: ” or starts with a sign':
    'pon entre comillas un valor que lleve “: ” o empiece por un signo',
  'put quotes around a value that holds it': 'pon entre comillas un valor que lo lleve',
  'put quotes around the value': 'pon el valor entre comillas',
  'write the value out, in quotes if it starts with': 'escribe el valor, entre comillas si empieza por',
  'starts a comment': 'abre un comentario',
  'a sign here has a meaning of its own': 'aquí un signo tiene su propio significado',
  'a line of --- starts a second record; give each its own file':
    'una línea de --- abre otro registro; dale a cada uno su archivo',
  'is indented with a tab; indent with spaces': 'lleva un tabulador; sangra con espacios',
  'this line or the next is indented wrongly; check the spaces at their starts':
    'esta línea o la siguiente está mal sangrada; revisa sus espacios iniciales',
  'this entry belongs to no list; it must follow “events:” or the entry before it':
    'esta anotación no está en ninguna lista; debe seguir a “events:” o a la anotación anterior',
  'holds more than one entry; begin each on its own line, with':
    'tiene más de una anotación; empieza cada una en su línea, con',
  'stands alone; between { and }, part a row of numbers with spaces':
    'está suelto; entre { y }, separa los números con espacios',
  'is not a field here; the fields are': 'aquí no es un campo; los campos son',
  'is given twice': 'está repetido',
  'is given twice; keep one': 'está repetido; deja uno',
  'is missing': 'falta',
  'is laid out in an unusual way': 'está escrito de una forma poco común',
  'a group of “name: value” fields': 'un grupo de campos “nombre: valor”',
  'a group of “name: value” lines': 'un grupo de líneas “nombre: valor”',
  'a list': 'una lista',
  'must be a list, with “- ” before each entry': 'debe ser una lista, con “- ” antes de cada anotación',
  'one value, not a list or a group of fields; put quotes around it':
    'un solo valor, no una lista ni un grupo de campos; ponlo entre comillas',

  // Values
  'must be': 'debe ser',
  'must be one of': 'debe ser uno de',
  'must be true or false': 'debe ser sí o no',
  'must be a whole number from % to %': 'debe ser un número entero de % a %',
  'must be a shirt number from % to %': 'debe ser un dorsal de % a %',
  'must be eleven different shirt numbers': 'deben ser once dorsales distintos',
  'must be a minute up to 120, such as 67, or added time such as':
    'debe ser un minuto hasta el 120, como 67, o tiempo añadido, como',
  'must look like 1A, 2B, 3ABCDF, W74 or L101': 'debe ser como 1A, 2B, 3ABCDF, W74 o L101',
  'must be a date and time with its zone, such as': 'debe ser una fecha y hora con su zona, como',
  'has no time zone; add Z for UTC, or an offset such as':
    'no tiene zona horaria; añade Z para UTC, o una diferencia como',
  'has an offset that no place has; they run from -12:00 to':
    'tiene una diferencia horaria que no existe; van de -12:00 a',
  'is not a real date and time': 'no es una fecha y hora real',
  'is empty or a reserved word': 'está vacío o es una palabra reservada',
  'is not a flag of the circle-flags package, such as mx or':
    'no es una bandera del paquete circle-flags, como mx o',
  'is another player’s number too': 'también es el dorsal de otro jugador',
  'has no name': 'no tiene nombre',
  'belongs to a % only': 'solo va en un %',

  // Players
  'unknown player: no squad in teams/ has': 'jugador desconocido: ninguna plantilla de teams/ tiene a',
  'is not playing': 'no juega',
  'is not known to be playing': 'no consta que juegue',
  'in this match': 'en este partido',
  'has already left the pitch': 'ya salió de la cancha',
  'did not start, and has not come on': 'no fue titular ni ha entrado',
  'is named twice in the line': 'aparece dos veces en la línea',
  'is playing already; player is who comes on': 'ya está jugando; player es quien entra',
  'has already been sent off': 'ya fue expulsado',
  'has a YELLOW already; write SECOND_YELLOW if they were sent off':
    'ya tiene amarilla; escribe SECOND_YELLOW si fue expulsado',
  'has no earlier YELLOW': 'no tiene una amarilla anterior',

  // Figures
  'the score is %, but the': 'el marcador es %, pero',
  'goal events': 'los goles anotados',
  kicks: 'los penales anotados',
  'make it': 'dan',
  'correct it, or delete % and %': 'corrígelo, o borra % y %',
  'is missing; give both sides or neither': 'falta; pon los dos lados o ninguno',
  'repeats a goal of the same minute, and both count; is it the same one?':
    'repite un gol del mismo minuto, y cuentan los dos; ¿es el mismo?',
  'is %, but a goal is listed': 'es %, pero hay un gol anotado',
  'is FINISHED with no score; list the goals, or give homeScore and awayScore':
    'es FINISHED sin marcador; anota los goles, o pon homeScore y awayScore',
  'is FINISHED at % with no winner; a knockout match needs a goal or a shoot-out':
    'es FINISHED con % y sin ganador; una eliminatoria necesita un gol o una tanda de penales',
  'is FINISHED, but the kicks have not decided the shoot-out': 'es FINISHED, pero la tanda no está decidida',
  'belongs to a drawn knockout match only': 'solo va en una eliminatoria empatada',
  'took the kick before it too': 'también cobró el penal anterior',
  'comes after the shoot-out was decided': 'llega con la tanda ya decidida',
  '% and % add up to %, not 100': '% y % suman %, no 100',
  'is more than the % shots': 'es más que los % tiros',

  // Teams
  'unknown team: teams/ has no': 'selección desconocida: teams/ no tiene',
  'unknown match: matches/ has no': 'partido desconocido: matches/ no tiene',
  'cannot take the slot': 'no puede ocupar el puesto',
  'which goes to': 'que es de',
  'stays empty until group % has its four teams and six matches':
    'queda vacío hasta que el grupo % tenga sus cuatro selecciones y seis partidos',
  'is missing, and': 'falta, y',
  'the slot % is not decided': 'el puesto % no está decidido',
  'there is no slot': 'no hay puesto',
  'the match needs its teams now': 'el partido ya necesita sus selecciones',
  'is the home team too': 'también es el local',
  'is in group %, not': 'está en el grupo %, no en el',
  'also plays %, in the same round': 'también juega el %, en la misma ronda',

  // Time
  'a group match has no extra time': 'en la fase de grupos no hay prórroga',
  'no period of extra time has started': 'no ha empezado la prórroga',
  'write 90+%': 'escribe 90+%',
  'ends before it starts': 'termina antes de empezar',
  'starts before the last one ends': 'empieza antes de que termine el anterior',
  'is SCHEDULED, but a period has started': 'es SCHEDULED, pero ya empezó un tiempo',
  'needs an entry with the start of this one, for the minute to stand still':
    'necesita la hora de inicio de esta interrupción, para que el minuto se detenga',
  'is %, but the kickoff is not until': 'es %, pero el partido no empieza hasta',
  'has been % for over % hours; is the match FINISHED?': 'lleva en % más de % horas; ¿ya terminó el partido?',
  'has a time that is still to come; check its date and its zone':
    'tiene una hora que aún no llega; revisa su fecha y su zona',
  'has run % minutes over; give it its end': 'lleva % minutos de añadido; termínalo',
};
