import type {billing as english} from '../en/billing';

export const billing: typeof english = {
  proName: 'Truebite Pro',
  headline: 'Deja que tus manuales enseñen',
  benefits: {
    documents: {
      title: 'Preguntas de tus documentos',
      subtitle: 'Sube un manual y aprueba los borradores',
    },
    assistant: {
      title: 'Un asistente para tu personal',
      subtitle: 'Respuestas que citan su fuente',
    },
    autoPilot: {
      title: 'Auto-Pilot',
      subtitle: 'Quizzes nuevos y descansos',
    },
  },
  upgrade: 'Pasar {{teamName}} a Pro',
  renew: 'Renovar Pro',
  restore: 'Restaurar compra',
  notNow: 'Ahora no',
  askAdmin: 'Pide a tu administrador que pase {{teamName}} a Pro.',
  gotIt: 'Entendido',
  upgraded: '{{teamName}} ya tiene Pro',
  locked: {
    action: 'Ver qué incluye Pro',
    documents: {
      title: 'Los documentos vienen con Pro',
      message: 'Sube un manual y recibe borradores de preguntas.',
    },
    assistant: {
      title: 'El asistente viene con Pro',
      message: 'Pregunta lo que sea y responde con los documentos del equipo.',
    },
    gaps: {
      title: 'Las dudas sin respuesta vienen con Pro',
      message: 'Mira qué pregunta tu personal que no está en tus documentos.',
    },
    autoPilot: {
      title: 'Auto-Pilot viene con Pro',
      message: 'Elige quizzes nuevos en cada ciclo y programa los descansos.',
    },
  },
  activation: {
    title: 'Ingresa tu código de activación',
    message:
      'Para obtener un código, envía el ID de tu equipo a tu proveedor de Truebite.',
    field: 'Código de activación',
    submit: 'Activar Pro',
  },
  teamId: {
    label: 'ID del equipo',
    copy: 'Copiar el ID del equipo',
    copied: 'ID del equipo copiado',
  },
  subscription: {
    title: 'Suscripción',
    currentPlan: 'Plan actual',
    free: 'Gratis',
    freeDetail: 'Quizzes, ranking y mapas de conocimiento para todos.',
    activeUntil: 'Activo hasta el {{date}}',
    active: 'Activo',
    lapsed:
      'Pro terminó el {{date}}. Conservas tus preguntas y documentos, y Auto-Pilot está apagado.',
    included: 'Incluido en tu plan',
    offered: 'Pro agrega',
  },
  errors: {
    pro_required: 'Para esto necesitas Truebite Pro.',
    receipt_invalid:
      'Ese código no es válido. Revisa que lo hayas copiado completo.',
    receipt_wrong_team: 'Ese código es de otro equipo.',
    receipt_expired: 'Ese código ya venció. Pide uno nuevo.',
    billing_refused: 'La compra fue rechazada. Tu plan no cambió.',
    billing_unreachable:
      'El servicio de cobro no responde. Tu plan no cambió; inténtalo más tarde.',
    nothing_to_restore: 'No encontramos compras anteriores de este equipo.',
  },
};
