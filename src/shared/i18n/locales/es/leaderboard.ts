import type {leaderboard as english} from '../en/leaderboard';

export const leaderboard: typeof english = {
  title: 'Ranking',
  period: {
    daily: 'Hoy',
    weekly: 'Esta semana',
    fortnightly: 'Esta quincena',
  },
  endsAt_one: 'Termina el {{day}} a la {{time}}',
  endsAt_other: 'Termina el {{day}} a las {{time}}',
  dateRange: '{{first}} – {{last}}',
  status: {
    met_goal: 'Meta cumplida',
    below_goal: 'Bajo la meta',
    incomplete: 'Lleva {{quizCount}} de {{requiredCount}}',
    resting: 'Descansa',
    nothing_due: 'Sin pendientes',
    former: 'Sin puesto',
  },
  you: 'Tú',
  score: '{{accuracy}} · {{duration}}',
  rankedEntry:
    'Puesto {{rank}}, {{name}}, {{accuracy}} de aciertos en {{duration}}',
  rule_one:
    'Completa 1 quiz para entrar al ranking. Gana quien más acierta y el tiempo desempata. Solo cuenta el primer intento.',
  rule_other:
    'Completa {{count}} quizzes para entrar al ranking. Gana quien más acierta y el tiempo desempata. Solo cuenta el primer intento.',
  empty: {
    title: 'Aún no hay intentos en este ciclo.',
    staffMessage: 'Estrena el ranking.',
    staffAction: 'Ir a mis quizzes',
    adminMessage:
      'Los puestos aparecen aquí cuando tu equipo termina sus quizzes.',
    nothingDueMessage: 'Los puestos aparecen aquí cuando hay un quiz activo.',
    nothingDueAction: 'Activar un quiz',
    noStaffAction: 'Invitar a tu equipo',
  },
  nobodyRanked: {
    open: 'El primer puesto sigue libre',
    closed: 'Esta vez no hubo ganador',
  },
  past: {
    tab: 'Ganadores',
    noWinner: 'Sin ganador',
    emptyTitle: 'Aún no hay ganadores',
    emptyMessage: 'El primero se anuncia cuando termine este ciclo.',
  },
  standings: {
    title: 'Ranking final',
    emptyTitle: 'Nadie participó en este ciclo.',
  },
  errors: {},
};
