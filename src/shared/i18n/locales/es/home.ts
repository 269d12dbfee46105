import type {home as english} from '../en/home';

export const home: typeof english = {
  greeting: 'Hola, {{name}}',
  summary: {
    remaining_one: 'Te falta un quiz',
    remaining_other: 'Te faltan {{count}} quizzes',
    goalMet: '¡Meta cumplida!',
    done: 'Quizzes hechos',
    resting: 'Nada obligatorio',
    completed: '{{completedCount}} de {{requiredCount}} quizzes hechos',
    goal: 'Meta {{goal}}',
    rank: 'Puesto',
    unranked: 'Aún sin puesto',
    streak: {
      daily: 'Racha diaria',
      weekly: 'Racha semanal',
      fortnightly: 'Racha quincenal',
    },
  },
  due: {
    daily: 'Para hoy',
    weekly: 'Para esta semana',
    fortnightly: 'Para esta quincena',
    resting: 'Opcionales mientras descansas',
  },
  quiz: {
    size: '{{count}} tarjetas · 1 min',
    answered: '{{answeredCount}} de {{count}} respondidas',
    start: 'Empezar',
    resume: 'Seguir',
    actionLabel: '{{action}} {{title}}',
    readyOffline: 'Descargado',
    queued: 'Por enviar',
  },
  review: {
    title_one: 'Repasa 1 tarjeta',
    title_other: 'Repasa {{count}} tarjetas',
    learning: 'Las que aún estás aprendiendo',
    mixed: '{{count}} por aprender y otras para refrescar',
    known: 'Mantén fresco lo que ya sabes',
  },
  rest: {
    title: 'Este ciclo te toca descansar',
    message:
      'No hay nada obligatorio y conservas tu racha. Puedes jugar si quieres.',
  },
  win: {
    title: '¡Ganaste el ciclo pasado!',
    action: 'Ver el ranking',
  },
  empty: {
    title: 'No hay quizzes activos',
    message: 'Cuando tu admin active un quiz, lo verás aquí.',
  },
  errors: {},
};
