import type {quiz as english} from '../en/quiz';

export const quiz: typeof english = {
  close: 'Cerrar quiz',
  progress: 'Tarjetas respondidas',
  position: '{{number}} de {{count}}',
  timer: 'Tiempo {{time}}',
  swipeHint: 'Desliza a la derecha si es verdadero, a la izquierda si es falso',
  previewNote: 'Vista previa: no se guarda nada',
  reviewTitle: 'Repaso',
  saveFailed:
    'No se pudo guardar en este teléfono. Deja Truebite abierto hasta que se envíe tu resultado.',
  feedback: {
    correct: 'Correcto',
    wrong: 'Incorrecto',
    isTrue: 'Es verdadero',
    isFalse: 'Es falso',
    holdHint: 'Mantén presionado para leer',
  },
  empty: {
    quiz: {
      title: 'Este quiz no está activo',
      message:
        'Puede que tu admin lo haya cambiado. En Inicio ves lo que te toca.',
    },
    review: {
      title: 'Aún no hay nada que repasar',
      message: 'Haz un quiz y sus tarjetas aparecerán aquí.',
    },
    preview: {
      title: 'Este quiz no tiene preguntas',
      message: 'Agrega preguntas y vuelve a abrir la vista previa.',
    },
  },
  results: {
    correct: 'correctas',
    score: '{{correctCount}} de {{answerCount}} correctas',
    goalMet: '¡Meta cumplida!',
    perfect: '¡Perfecto!',
    good: 'Buen trabajo',
    keepGoing: 'Sigue practicando',
    progress_one: '{{completedCount}} de 1 quiz con {{accuracy}} de aciertos',
    progress_other:
      '{{completedCount}} de {{count}} quizzes con {{accuracy}} de aciertos',
    progressBeyond: '{{completedCount}} quizzes con {{accuracy}} de aciertos',
    status: {
      counted: 'Este resultado cuenta para el ranking.',
      practice: 'La práctica actualiza tu mapa. No cambia tu puesto.',
      late: 'Llegó después del cierre del ciclo. Actualiza tu mapa, pero no cuenta para el ranking.',
      review: 'Los repasos actualizan tu mapa. No cambian tu puesto.',
      preview: 'Fue una vista previa, así que no se guardó nada.',
      sending: 'Enviando tu resultado…',
      offline:
        'Guardado en este teléfono. Lo enviaremos cuando tengas conexión.',
      refused: 'No se pudo guardar este resultado.',
    },
    time: 'Tiempo',
    wrong: 'Errores',
    rank: {
      unchanged: 'Puesto',
      none: 'Aún sin puesto',
      new: 'Nuevo puesto',
      up: 'Subiste del #{{rankBefore}}',
      down: 'Bajaste del #{{rankBefore}}',
    },
    missed: 'Para repasar',
    noneMissed: 'Acertaste todas las tarjetas.',
    again: {
      quiz: 'Practicar de nuevo',
      review: 'Seguir repasando',
      preview: 'Ver de nuevo',
    },
    unavailable: 'Este resultado ya no está en este teléfono',
  },
  sync: {
    offline: 'Sin conexión. Tus quizzes siguen funcionando.',
    offlineQueued_one: 'Sin conexión. 1 resultado por enviar.',
    offlineQueued_other: 'Sin conexión. {{count}} resultados por enviar.',
    sending_one: '1 resultado por enviar.',
    sending_other: '{{count}} resultados por enviar.',
    lateTitle: '“{{title}}” llegó después del cierre del ciclo',
    late: 'Actualizó tu mapa, pero no cuenta para el ranking.',
    refusedTitle: 'No se guardó tu resultado de “{{title}}”',
    refusedSnackbar: 'No se pudo guardar un resultado.',
  },
  errors: {
    attempt_mismatch:
      'Las respuestas no coinciden con el quiz. Vuelve a hacerlo.',
  },
};
