import type {profile as english} from '../en/profile';

export const profile: typeof english = {
  title: 'Perfil',
  sections: {
    preferences: 'Preferencias',
    notifications: 'Notificaciones',
  },
  name: {change: 'Cambiar nombre', saved: 'Nombre guardado.'},
  email: {
    confirm: 'Confirma tu correo',
    confirmHint: 'Escribe el código que te enviamos',
    sheetMessage:
      'Escribe el código que enviamos a {{email}}. Cada código dura 10 minutos.',
    submit: 'Confirmar',
    resend: 'Enviar un código nuevo',
    confirmed: 'Correo confirmado.',
  },
  password: {
    change: 'Cambiar contraseña',
    set: 'Crear una contraseña',
    setHint: 'Por ahora entras con tu correo',
    current: 'Contraseña actual',
    message: 'Una contraseña nueva cierra tu sesión en otros teléfonos.',
  },
  language: {title: 'Idioma', system: 'Igual que el teléfono'},
  theme: {
    title: 'Tema',
    system: 'Igual que el teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  notifications: {
    quizDue: {title: 'Quizzes nuevos', hint: 'Cuando empieza un ciclo'},
    reminder: {title: 'Recordatorios', hint: 'Cuando aún no cumples la meta'},
    winner: {title: 'Ganadores', hint: 'Cuando termina un ciclo'},
    gap: {
      title: 'Dudas sin respuesta',
      hint: 'Cuando los documentos no cubren una duda',
    },
    teamActivity: {
      title: 'Actividad del equipo',
      hint: 'Miembros nuevos, preguntas reportadas y documentos con error',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    unsentTitle: '¿Cerrar sesión con resultados sin enviar?',
    unsentMessage_one:
      'Falta enviar 1 resultado. Se queda en este teléfono hasta que vuelvas a entrar aquí, y no contará para el ranking si el ciclo termina antes.',
    unsentMessage_other:
      'Falta enviar {{count}} resultados. Se quedan en este teléfono hasta que vuelvas a entrar aquí, y no contarán para el ranking si el ciclo termina antes.',
    confirm: 'Cerrar de todos modos',
  },
  deleteAccount: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se borran tu cuenta, tus respuestas y tus mensajes de todos los equipos y de este teléfono. Los rankings pasados conservan una fila sin tu nombre. No se puede deshacer.',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta se eliminó.',
    lastAdminTitle_zero: 'Uno de tus equipos no tiene otro admin',
    lastAdminTitle_one: '{{teamNames}} no tiene otro admin',
    lastAdminTitle_other: '{{teamNames}} no tienen otro admin',
    lastAdminMessage_one:
      'Abre Ajustes en ese equipo y nombra admin a alguien más o elimina el equipo. Luego vuelve aquí.',
    lastAdminMessage_other:
      'Abre Ajustes en cada equipo y nombra admin a alguien más o elimina el equipo. Luego vuelve aquí.',
  },
  errors: {},
};
