import type {documents as english} from '../en/documents';

export const documents: typeof english = {
  status: {
    processing: 'Procesando',
    generating: 'Creando preguntas',
    ready: 'Listo',
    failed: 'Falló',
  },
  pageCount_one: '1 página',
  pageCount_other: '{{count}} páginas',
  draftCount_one: '1 borrador',
  draftCount_other: '{{count}} borradores',
  list: {
    emptyTitle: 'Convierte tus manuales en quizzes',
    emptyMessage:
      'Sube una lista de tareas, un menú o un manual. Truebite propone preguntas y el asistente responde con su contenido.',
    draftsWaiting_one: 'Tienes 1 borrador pendiente.',
    draftsWaiting_other: 'Tienes {{count}} borradores pendientes.',
    review: 'Revisar',
  },
  upload: {
    action: 'Subir un documento',
    notice:
      'PDF, DOCX o TXT de hasta 10 MB. El personal puede preguntarle al asistente por todo lo que hay en el archivo, así que no incluyas nada privado.',
    progress: 'Subiendo · {{percent}}',
    progressLabel: 'Progreso de la subida',
    cancel: 'Cancelar la subida',
    done: 'Se subió {{fileName}}',
  },
  detail: {
    title: 'Documento',
    missingTitle: 'Este documento se eliminó',
    missingMessage: 'Sus preguntas siguen en Contenido.',
    processingTitle: 'Leyendo tu documento',
    processingMessage: 'Tarda unos segundos. Puedes salir de esta pantalla.',
    generatingTitle: 'Creando preguntas',
    generatingMessage:
      'Puede tardar unos minutos. Puedes salir de esta pantalla.',
    generateTitle: 'Conviértelo en preguntas',
    generateMessage:
      'Recibes hasta 20 borradores. El personal solo ve los que apruebes.',
    generate: 'Generar preguntas',
    generateMore: 'Generar más preguntas',
    draftsTitle_one: '1 borrador por revisar',
    draftsTitle_other: '{{count}} borradores por revisar',
    draftsMessage: 'Compara cada uno con el pasaje del que salió.',
    reviewDrafts: 'Revisar borradores',
    noNewDrafts: 'Esta vez no se encontraron preguntas nuevas.',
    flagged_one:
      '1 pregunta salió del archivo anterior. Revisa que siga vigente.',
    flagged_other:
      '{{count}} preguntas salieron del archivo anterior. Revisa que sigan vigentes.',
    openQuestions: 'Ver preguntas',
    answering: 'El asistente responde con este archivo',
    answeringHint: 'El personal puede preguntar por todo su contenido',
    approved_one: '1 pregunta aprobada',
    approved_other: '{{count}} preguntas aprobadas',
    coverage: 'Se ha usado el {{percent}} del archivo',
    keep: 'Conservar sin preguntas',
  },
  failure: {
    no_readable_text: 'No hay texto legible',
    password_protected: 'Protegido con contraseña',
    legacy_word_format: 'Formato antiguo de Word',
    unsupported_file_type: 'Archivo no compatible',
    damaged_file: 'Archivo dañado',
    content_too_large: 'Demasiado contenido',
    processing_failed: 'No se pudo leer el archivo',
    generation_failed: 'No se pudieron crear preguntas',
  },
  replace: {
    action: 'Reemplazar archivo',
    title: '¿Reemplazar este archivo?',
    message:
      'El asistente deja de usar el archivo actual de inmediato y sus preguntas quedan marcadas para revisión. El personal puede preguntar por todo lo que haya en el nuevo.',
    confirm: 'Elegir un archivo',
  },
  delete: {
    action: 'Eliminar documento',
    title: '¿Eliminar {{fileName}}?',
    message:
      'El asistente deja de usarlo de inmediato. Sus preguntas se conservan y quedan marcadas para revisión.',
    done: 'Documento eliminado',
  },
  review: {
    title: 'Revisar borradores',
    position: '{{position}} de {{total}}',
    draft: 'Borrador',
    edit: 'Editar borrador',
    answer: 'Respuesta',
    explanation: 'Explicación',
    outdated: 'El archivo de este borrador se reemplazó o se eliminó.',
    approve: 'Aprobar',
    discard: 'Descartar',
    undo: {approved: 'Deshacer aprobación', discarded: 'Deshacer descarte'},
    finishEarly: 'Terminar',
    resume: 'Seguir revisando',
    emptyTitle: 'No hay borradores por revisar',
    emptyMessage:
      'Genera preguntas desde un documento para tener nuevos borradores.',
    openDocuments: 'Ver documentos',
  },
  summary: {
    title_zero: 'No aprobaste preguntas',
    title_one: '1 pregunta aprobada',
    title_other: '{{count}} preguntas aprobadas',
    discarded_one: '1 borrador descartado',
    discarded_other: '{{count}} borradores descartados',
    quizTitle: 'Título del quiz',
    plan_one: 'Formarán un quiz, activo de inmediato.',
    plan_other:
      'Un quiz tiene hasta 10 preguntas, así que formarán {{count}} quizzes, activos de inmediato.',
    create_one: 'Crear un quiz',
    create_other: 'Crear {{count}} quizzes',
    created_one: 'Tu quiz está activo',
    created_other: '{{count}} quizzes están activos',
    tooFew: 'Un quiz necesita 5 preguntas. Empieza uno y agrega las demás.',
    startQuiz: 'Empezar un quiz',
    close: 'Cerrar la revisión',
  },
  errors: {
    no_readable_text:
      'Parece un escaneo o una foto. Exporta el original como PDF o DOCX, o aplica reconocimiento de texto al escaneo, y sube ese archivo.',
    password_protected:
      'Abre el archivo con su contraseña, guarda una copia sin ella y sube la copia.',
    legacy_word_format:
      'Es un archivo .doc antiguo. Ábrelo en Word, guárdalo como DOCX o PDF y sube ese archivo.',
    unsupported_file_type: 'Elige un archivo PDF, DOCX o TXT.',
    damaged_file:
      'El archivo no se puede abrir. Guárdalo o expórtalo de nuevo y sube la copia nueva.',
    content_too_large:
      'El archivo tiene demasiado contenido para leerlo de una vez. Divídelo en archivos más pequeños.',
    processing_failed: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    generation_failed:
      'El generador de preguntas no respondió. El asistente no usará el documento hasta que reintentes o lo conserves.',
    document_too_large:
      'Este archivo pesa más de 10 MB. Divídelo o guárdalo con imágenes más pequeñas.',
    too_many_documents: 'Tienes 200 documentos. Elimina uno para agregar otro.',
    document_not_ready: 'Este documento todavía no está listo.',
    document_not_failed: 'Alguien ya se ocupó de este documento.',
  },
};
