import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  sections: {
    people: 'Personas',
    training: 'Capacitación',
    team: 'Equipo y cuenta',
  },
  rows: {
    memberCount_one: '1 persona',
    memberCount_other: '{{count}} personas',
    inviteCode: 'Código {{code}}',
    cycleRules_one: '{{length}} · 1 quiz · meta de {{goal}}',
    cycleRules_other: '{{length}} · {{count}} quizzes · meta de {{goal}}',
    on: 'Activado',
    off: 'Desactivado',
    proOnly: 'Incluido en Pro',
    trainingRecord: 'Registro de capacitación',
    trainingRecordHint: 'Exporta quién hizo qué y cuándo',
    subscription: 'Suscripción',
    freePlan: 'Plan gratis',
    proPlan: 'Pro',
    proPlanUntil: 'Pro hasta el {{date}}',
  },
  invite: {
    title: 'Invitar al personal',
    code: 'Código de invitación',
    copy: 'Copiar código',
    copied: 'Código copiado.',
    share: 'Compartir invitación',
    shareText:
      'Únete a {{teamName}} en Truebite: {{url}}\nO escribe este código en la app: {{code}}',
    qrLabel: 'Código QR para unirse a {{teamName}}',
    qrHint: 'Tu personal lo escanea con la cámara para unirse a {{teamName}}.',
    regenerate: 'Crear un código nuevo',
    regenerateTitle: '¿Cambiar el código de invitación?',
    regenerateMessage:
      'El código, el enlace y el QR actuales dejarán de funcionar. Quienes ya se unieron siguen en el equipo.',
    regenerateConfirm: 'Cambiar código',
    regenerated: 'Tu código nuevo está listo.',
  },
  members: {
    title: 'Miembros',
    search: 'Buscar por nombre',
    you: '{{name}} (tú)',
    summary: '{{role}} · {{date}}',
    actions: 'Acciones para {{name}}',
    emptyTitle: 'Por ahora solo estás tú',
    emptyMessage: 'Comparte tu invitación y verás aquí a quienes se unan.',
    onlyAdmin: 'No hay otro admin. Primero nombra admin a alguien más.',
  },
  setRole: {
    admin: {
      action: 'Nombrar admin',
      hint: 'Edita contenido, reglas y miembros',
      title: '¿Nombrar admin a {{name}}?',
      message:
        'Los admins ven todas las respuestas y los resultados de todos, y pueden cambiar o eliminar el equipo. No entran en el ranking.',
      done: '{{name}} ahora es admin.',
    },
    staff: {
      action: 'Pasar a personal',
      hint: 'Hace quizzes y entra en el ranking',
      title: '¿Pasar a {{name}} a personal?',
      message:
        'El personal hace quizzes y entra en el ranking, pero no administra el equipo. Solo un admin puede deshacerlo.',
      done: '{{name}} ahora es parte del personal.',
    },
  },
  remove: {
    action: 'Quitar del equipo',
    title: '¿Quitar a {{name}}?',
    message:
      'Pierde el acceso de inmediato y sus resultados aparecen como “Exmiembro”.',
    record: 'Guardar antes su registro de capacitación',
    recordHint: 'Después no podrás exportarlo con su nombre.',
    regenerate: 'Cambiar también el código de invitación',
    regenerateHint:
      'Así no podrá unirse con otra cuenta. Las invitaciones que ya compartiste dejarán de funcionar.',
    confirm: 'Quitar',
    done: 'Quitaste a {{name}}.',
  },
  details: {title: 'Datos del equipo', saved: 'Datos del equipo guardados.'},
  leave: {
    action: 'Salir del equipo',
    title: '¿Salir de {{teamName}}?',
    message:
      'Tus resultados aparecerán como “Exmiembro”. Puedes volver como personal con un código de invitación.',
    unsentResults_one: 'Falta enviar 1 resultado y se perderá si sales.',
    unsentResults_other:
      'Falta enviar {{count}} resultados y se perderán si sales.',
    confirm: 'Salir',
    done: 'Saliste de {{teamName}}.',
    lastAdminTitle: 'No hay otro admin',
    chooseAdmin: 'Elegir un admin',
  },
  deleteTeam: {
    action: 'Eliminar equipo',
    title: '¿Eliminar {{teamName}}?',
    message:
      'Se borran sus preguntas, documentos y resultados para todos, y termina su plan Pro si lo tiene. No se puede deshacer.',
    name: 'Nombre del equipo',
    nameHint: 'Escribe “{{teamName}}” para confirmar.',
    confirm: 'Eliminar para todos',
    done: 'Se eliminó {{teamName}}.',
  },
  errors: {
    last_admin:
      'Un equipo necesita un admin. Primero nombra admin a alguien más o elimina el equipo.',
    team_name_mismatch: 'Ese no es el nombre del equipo.',
  },
};
