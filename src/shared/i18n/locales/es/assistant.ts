import type {assistant as english} from '../en/assistant';

export const assistant: typeof english = {
  segments: {chat: 'Chat', gaps: 'Sin respuesta'},
  chat: {
    placeholder: 'Escribe tu pregunta',
    send: 'Enviar',
    searching: 'Revisando tus documentos…',
    sourceWithPage: '{{fileName}} · página {{page}}',
    sourceRemoved: 'Este documento ya fue eliminado.',
    showPassage: 'Ver el fragmento completo',
    hidePassage: 'Ver menos',
    remaining_one: 'Te queda 1 pregunta hoy',
    remaining_other: 'Te quedan {{count}} preguntas hoy',
    limitReached:
      'Ya usaste las preguntas de hoy. Podrás preguntar de nuevo el {{weekday}}, {{time}}',
    empty: {
      title: 'Pregunta sobre tu trabajo',
      message:
        'Las respuestas salen de los documentos de tu equipo e indican su fuente. Si falta algo, tu administrador ve la pregunta, sin tu nombre.',
    },
    noDocuments: {
      title: 'Aún no hay documentos',
      adminMessage:
        'Sube un manual, un menú o una lista de tareas y tu equipo podrá consultarlo aquí.',
      staffMessage:
        'Pregunta de todos modos: tu administrador ve la pregunta, sin tu nombre, y puede agregar lo que necesitas.',
    },
    notSetUp: {
      title: 'El asistente no está configurado',
      adminMessage:
        'Pide a quien administra tu servidor de Truebite que conecte un modelo de texto.',
      staffMessage: 'Por ahora, consulta tus dudas con tu gerente.',
    },
  },
  uploadDocument: 'Subir un documento',
  gaps: {
    status: {open: 'Pendientes', resolved: 'Resueltas'},
    askCount_one: 'Preguntada 1 vez',
    askCount_other: 'Preguntada {{count}} veces',
    reason: {
      not_covered: 'Falta en documentos',
      model_unavailable: 'Falló el asistente',
    },
    resolvedChip: 'Resuelta',
    resolve: 'Resolver',
    resolveLabel: 'Resolver: {{question}}',
    resolveTitle: 'Resolver esta duda',
    link: 'Vincular un documento',
    linkHint: 'Elige el que ahora tiene la respuesta',
    write: 'Escribir una pregunta',
    writeHint: 'Enseña la respuesta en un quiz',
    markResolved: 'Marcar como resuelta',
    markResolvedHint: 'Ya la atendiste de otra forma',
    noDocuments: 'Aún no tienes documentos listos.',
    resolved: 'Resuelta. Avisaremos a quienes preguntaron.',
    empty: {
      open: {
        title: 'No hay preguntas sin respuesta',
        message:
          'Cuando tus documentos no respondan a alguien, su pregunta aparecerá aquí.',
      },
      resolved: {
        title: 'Aún no has resuelto ninguna',
        message: 'Las dudas que resuelvas se guardan aquí.',
      },
    },
  },
  errors: {
    model_not_configured:
      'Las funciones de IA aún no están configuradas en tu servidor de Truebite.',
    model_unavailable:
      'El modelo de IA no responde. Inténtalo de nuevo en un momento.',
    question_limit_reached:
      'Ya usaste las preguntas de hoy. Inténtalo más tarde.',
  },
};
