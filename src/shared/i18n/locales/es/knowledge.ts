import type {knowledge as english} from '../en/knowledge';

export const knowledge: typeof english = {
  segments: {
    topics: 'Temas',
    mistakes: 'Errores',
    map: 'Mapa',
    leaderboard: 'Ranking',
  },
  states: {
    known: 'Dominada',
    learning: 'En progreso',
    unasked: 'Sin preguntar',
  },
  counts: {
    known_one: '{{count}} dominada',
    known_other: '{{count}} dominadas',
    learning_one: '{{count}} en progreso',
    learning_other: '{{count}} en progreso',
    unasked_one: '{{count}} sin preguntar',
    unasked_other: '{{count}} sin preguntar',
  },
  map: {
    ownSummary: 'Dominas {{knownCount}} de {{questionCount}}',
    memberSummary: 'Domina {{knownCount}} de {{questionCount}}',
    noQuestions: 'Aún sin preguntas',
    rule: 'Una pregunta se domina con dos aciertos seguidos.',
    emptyTitle: 'Aún no hay temas',
    emptyMessage: 'Los temas aparecerán aquí cuando el equipo tenga preguntas.',
  },
  topic: {
    title: 'Tema',
    emptyTitle: 'Este tema no tiene preguntas',
    emptyMessage: 'Las preguntas aprobadas aparecerán aquí.',
  },
  mistakes: {
    wrongCount: 'Errores: {{wrongCount}} de {{answerCount}}',
    team: 'Equipo',
    choosePerson: 'Elegir persona',
    emptyTitle: 'Sin errores',
    emptyOwn: 'Las preguntas que falles aparecerán aquí para que las aprendas.',
    emptyMember: 'Las preguntas que falle esta persona aparecerán aquí.',
    emptyTeam:
      'Cuando tu personal haga un quiz, verás aquí las preguntas que falla.',
  },
  teamMap: {
    teamRow: 'Equipo',
    belowGoal_one: '{{topics}} está bajo tu meta del {{goal}}%',
    belowGoal_other: '{{topics}} están bajo tu meta del {{goal}}%',
    topicBelowGoal: '{{topic}}, bajo la meta',
    cell: '{{name}}, {{topic}}: {{percent}} dominado',
    caption: 'Porcentaje dominado: dos aciertos seguidos. Toca una celda.',
    noStaffTitle: 'Aún no hay personal',
    noStaffMessage: 'Invita a tu equipo para comparar qué sabe cada quien.',
    invite: 'Invitar al personal',
    noTopicsMessage: 'Agrega preguntas y cada tema será una columna.',
    addQuestions: 'Agregar preguntas',
  },
  errors: {},
};
