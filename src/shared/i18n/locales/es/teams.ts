import type {teams as english} from '../en/teams';

export const teams: typeof english = {
  roles: {admin: 'Admin', staff: 'Personal'},
  restaurantType: 'Tipo de restaurante',
  restaurantTypeHint: 'Lo usamos para sugerirte preguntas.',
  restaurantTypes: {
    casual: 'Casual',
    fine_dining: 'Alta cocina',
    quick_service: 'Comida rápida',
    cafe: 'Cafetería',
    bar: 'Bar',
    other: 'Otro',
  },
  choice: {
    title: 'Tus equipos',
    emptyTitle: 'Esto es Truebite',
    emptyMessage: 'Crea un equipo o escribe un código de invitación.',
    summary_one: '{{role}} · 1 persona',
    summary_other: '{{role}} · {{count}} personas',
    addTeam: 'Agregar un equipo',
    current: 'Actual',
    join: 'Escribir un código',
    joinHint: 'Únete al personal de tu restaurante',
    createHint: 'Para dueños y gerentes',
    profile: 'Perfil y cuenta',
    signOut: 'Cerrar sesión',
    lostAccess: 'Ya no estás en el equipo que tenías abierto.',
  },
  create: {
    title: 'Crear un equipo',
    message: 'Serás su admin y luego podrás invitar a tu personal.',
    name: 'Nombre del equipo',
    submit: 'Crear equipo',
  },
  join: {
    title: 'Únete a tu equipo',
    message: 'Pide a tu gerente el código de invitación de 6 caracteres.',
    linkMessage: 'Ya escribimos el código de tu invitación.',
    code: 'Código de invitación',
    codeFormat: 'El código tiene 6 letras y números.',
    submit: 'Unirme',
    welcome: '¡Ya eres parte de {{teamName}}!',
  },
  errors: {
    invite_code_unknown:
      'Ningún equipo tiene ese código. Revísalo con tu gerente.',
    invite_code_blocked:
      'Este código ya no te sirve. Pide uno nuevo a tu gerente.',
    team_full: 'Este equipo está lleno. Avísale a tu gerente.',
    too_many_teams: 'Estás en demasiados equipos. Sal de uno primero.',
  },
};
