import type {cycleSettings as english} from '../en/cycleSettings';

export const cycleSettings: typeof english = {
  title: 'Reglas del ciclo',
  saved: 'Reglas guardadas',
  goal: {
    title: 'Meta',
    appliesNow: 'Los cambios se aplican de inmediato.',
    requiredPerCycle: 'Quizzes obligatorios',
    requiredPerCycleHint: 'Por persona, en cada ciclo',
    accuracyGoal: 'Meta de aciertos',
    accuracyGoalHint: 'En el primer intento',
    nothingDue: 'No hay quizzes asignados, así que por ahora no se exige nada.',
    exceedsDue_one:
      'Solo hay 1 quiz asignado, así que por ahora solo se exige 1.',
    exceedsDue_other:
      'Solo hay {{count}} quizzes asignados, así que por ahora solo se exigen {{count}}.',
  },
  schedule: {
    title: 'Calendario',
    length: 'Duración del ciclo',
    lengths: {daily: 'Diario', weekly: 'Semanal', fortnightly: 'Quincenal'},
    weekday: 'Día de inicio',
    hour: 'Hora de inicio',
    hourHint: 'Elige una hora después del último turno.',
    timezone: 'Zona horaria',
    appliesNow:
      'Nadie ha hecho un quiz en este ciclo, así que los cambios se aplican de inmediato.',
    appliesNextCycle:
      'Tu equipo ya empezó este ciclo, así que los cambios se aplican desde el próximo.',
  },
  autoPilot: {
    title: 'Piloto automático',
    saved: 'Piloto automático guardado',
    enable: 'Rotar los quizzes por mí',
    enableHint:
      'Cada ciclo trae quizzes distintos, empezando por los que más falla tu equipo.',
    offHint:
      'Con el piloto automático apagado, se asignan todos los quizzes activos.',
    activePerCycle: 'Quizzes por ciclo',
    activePerCycleHint: 'Como mínimo, lo que exiges: {{count}}',
    rests: 'Dar descansos',
    restsHint: 'Se turnan para saltarse un ciclo.',
    restInterval: 'Intervalo de descanso',
    restIntervalHint: 'Una vez cada {{count}} ciclos',
    startsNow:
      'No hay nada asignado, así que el piloto automático empieza de inmediato.',
    startsNextCycle: 'Los cambios se aplican desde el próximo ciclo.',
    stopsNow: 'Al guardar, se asignan de inmediato todos los quizzes activos.',
  },
  preview: {
    title: 'Próximo ciclo',
    titleNow: 'Este ciclo',
    hint: 'La selección puede cambiar a medida que llegan más respuestas.',
    mistakes_zero: 'Aún sin errores',
    mistakes_one: '1 error del equipo',
    mistakes_other: '{{count}} errores del equipo',
    repeat: 'Se repite',
    resting_one: 'Descansa 1 persona',
    resting_other: 'Descansan {{count}} personas',
    noQuizzes:
      'El piloto automático elige entre tus quizzes activos y aún no hay ninguno.',
    tooFewQuizzes:
      'Se eligen todos los quizzes activos. Activa más para que haya rotación.',
    openQuizzes: 'Ver quizzes',
  },
  errors: {
    invalid_timezone:
      'Truebite no reconoce esta zona horaria. Elige una ciudad cercana.',
    required_exceeds_active:
      'El piloto automático elige menos quizzes que esto. Primero sube sus quizzes por ciclo.',
    active_below_required:
      'El piloto automático debe elegir al menos tantos quizzes como exiges.',
  },
};
