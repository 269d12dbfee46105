import type {transfer as english} from '../en/transfer';

export const transfer: typeof english = {
  questionCount_one: '1 pregunta',
  questionCount_other: '{{count}} preguntas',
  quizCount_one: '1 quiz',
  quizCount_other: '{{count}} quizzes',
  packs: {
    title: 'Paquetes iniciales',
    intro:
      'Quizzes listos, en inglés y español. Se activan al agregarlos y puedes editar cada pregunta.',
    suggested: 'Sugeridos para ti',
    others: 'Más paquetes',
    added: 'Agregado',
    preview: 'Ver {{title}}',
    edition:
      'Las respuestas de seguridad alimentaria siguen el {{edition}}. Las normas locales pueden variar; confírmalas con tu departamento de salud.',
    add_zero: 'Elige un paquete',
    add_one: 'Agregar 1 paquete',
    add_other: 'Agregar {{count}} paquetes',
    addThis: 'Agregar este paquete',
    alreadyAdded: 'Este paquete ya está en tu contenido.',
    allAdded: 'Ya agregaste todos los paquetes iniciales.',
    done_zero: 'Ya tienes estos quizzes',
    done_one: '1 quiz agregado',
    done_other: '{{count}} quizzes agregados',
  },
  import: {
    title: 'Importar preguntas',
    intro:
      'Elige un archivo CSV o de Excel con una pregunta por fila. Verás una vista previa antes de agregar nada.',
    columnsTitle: 'Nombra tus columnas',
    columns: {
      statement: {title: 'Afirmación', subtitle: 'Hasta 200 caracteres'},
      answer: {
        title: 'Respuesta',
        subtitle: 'VERDADERO o FALSO, sí o no, 1 o 0',
      },
      explanation: {
        title: 'Explicación',
        subtitle: 'Opcional. Se muestra al responder',
      },
      topic: {title: 'Tema', subtitle: 'Opcional. “General” si está vacío'},
    },
    limits:
      'Hasta 2,000 filas y 5 MB. Las columnas pueden ir en cualquier orden.',
    template: 'Obtener la plantilla',
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    ready_zero: 'Nada que importar',
    ready_one: '1 lista',
    ready_other: '{{count}} listas',
    invalid_one: '1 por corregir',
    invalid_other: '{{count}} por corregir',
    duplicates_one: '1 repetida',
    duplicates_other: '{{count}} repetidas',
    skipNotice:
      'Las filas por corregir se omiten. Corrígelas e importa el archivo de nuevo; nada se agrega dos veces.',
    row: 'Fila {{number}}',
    sheetRow: '{{sheetName}}, fila {{number}}',
    submit_one: 'Importar 1 pregunta',
    submit_other: 'Importar {{count}} preguntas',
    done_zero: 'Ya tienes estas preguntas',
    done_one: '1 pregunta importada',
    done_other: '{{count}} preguntas importadas',
    doneMessage:
      'Tu personal ve una pregunta cuando está en un quiz activo. Elige de 5 a 10 para crear uno.',
    makeQuiz: 'Crear un quiz',
    showQuestions: 'Ver las preguntas',
    problems: {
      statement_missing: 'Falta la afirmación. Escríbela o borra la fila.',
      statement_too_long: 'Acorta la afirmación a 200 caracteres.',
      answer_invalid: 'Escribe VERDADERO o FALSO en la columna Respuesta.',
      explanation_too_long: 'Acorta la explicación a 300 caracteres.',
      topic_too_long: 'Acorta el tema a 40 caracteres.',
      translation_invalid:
        'Pon en la traducción una afirmación de hasta 200 caracteres y una explicación de hasta 300, o deja ambas vacías.',
      language_invalid:
        'Escribe inglés o español en la columna Idioma, o déjala vacía.',
      status_invalid:
        'Escribe aprobada o borrador en la columna Estado, o déjala vacía.',
      extra_cells:
        'Esta fila tiene más celdas que el encabezado. Nombra cada columna y pon entre comillas el texto con comas.',
      garbled_text:
        'Hay caracteres ilegibles. Escríbelos de nuevo y guarda el archivo como Excel o CSV UTF-8.',
      duplicate:
        'Ya está en tus preguntas o más arriba en este archivo. Cambia la redacción si es otra pregunta.',
    },
  },
  export: {
    title: 'Exportar preguntas',
    subtitle: 'Un CSV que puedes editar e importar',
  },
  copy: {
    title: 'Copiar quizzes',
    target: 'Copiar a',
    targetPlaceholder: 'Elige un equipo',
    hint: 'Las copias llegan como borradores, con sus preguntas.',
    quizzes: 'Quizzes',
    selectAll: 'Elegir todos',
    clear: 'Quitar todos',
    submit_zero: 'Elige un quiz',
    submit_one: 'Copiar 1 quiz',
    submit_other: 'Copiar {{count}} quizzes',
    done_zero: '{{teamName}} ya tiene estos quizzes',
    done_one: '1 quiz copiado a {{teamName}}',
    done_other: '{{count}} quizzes copiados a {{teamName}}',
    doneMessage:
      'Las copias llegan como borradores. Actívalas en Contenido cuando quieras que ese equipo las responda.',
    openTeam: 'Abrir {{teamName}}',
    noTeamTitle: 'No hay otro equipo al cual copiar',
    noTeamMessage:
      'Puedes copiar quizzes a cualquier equipo que administres. Crea uno para tu otro local o pide que te hagan admin.',
    createTeam: 'Crear un equipo',
    noQuizTitle: 'No hay quizzes para copiar',
    noQuizMessage: 'Primero crea un quiz en este equipo.',
  },
  record: {
    title: 'Registro de capacitación',
    intro:
      'Una hoja de cálculo para un inspector o tu archivo: quién hizo qué quiz y cuándo, su puntaje y el tiempo que tomó.',
    person: 'Quién',
    wholeTeam: 'Todo el equipo',
    period: 'Cuándo',
    periods: {
      last30Days: 'Últimos 30 días',
      lastMonth: 'El mes pasado',
      last12Months: 'Últimos 12 meses',
      allTime: 'Todo el historial',
      custom: 'Elegir fechas',
    },
    firstDay: 'Primer día',
    lastDay: 'Último día',
    dateHint: 'Año-mes-día',
    invalidDate: 'Escribe la fecha como año-mes-día, por ejemplo {{example}}.',
    submit: 'Guardar o compartir',
  },
  errors: {
    spreadsheet_too_large:
      'El archivo es demasiado grande. Debe pesar menos de 5 MB: quita imágenes y otras hojas, o guárdalo como CSV.',
    spreadsheet_too_many_rows:
      'El archivo tiene más de 2,000 filas. Divídelo e importa cada parte.',
    spreadsheet_no_header:
      'Agrega arriba de tus preguntas una fila que nombre las columnas Afirmación y Respuesta, como en la plantilla.',
    spreadsheet_unsupported:
      'Guarda el archivo como CSV o Excel (.xlsx), sin contraseña, y elígelo de nuevo.',
    spreadsheet_damaged:
      'No se puede leer el archivo. Ábrelo en tu app de hojas de cálculo y guarda una copia como CSV o .xlsx.',
    spreadsheet_empty:
      'El archivo no tiene preguntas. Agrega una por fila debajo del encabezado.',
    spreadsheet_repeated_column:
      'Dos columnas significan lo mismo, como Afirmación y Pregunta. Renombra o borra una.',
    spreadsheet_unclosed_quote:
      'Una celda empieza con comillas (") pero no termina con ellas. Quítalas o guarda el archivo como .xlsx.',
    invalid_date_range: 'Elige un último día igual o posterior al primero.',
    training_record_too_long:
      'Es demasiado para un solo archivo. Elige un periodo más corto o una sola persona.',
  },
};
