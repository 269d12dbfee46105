import type {overview as english} from '../en/overview';

export const overview: typeof english = {
  setup: {
    title: 'Pon en marcha a tu equipo',
    progress: '{{doneCount}} de {{stepCount}} pasos listos',
    done: 'Listo',
    hasQuestions: {
      title: 'Agrega preguntas',
      subtitle: 'Un paquete inicial es lo más rápido',
    },
    hasActiveQuiz: {
      title: 'Activa un quiz',
      subtitle: 'De 5 a 10 preguntas, cerca de un minuto',
    },
    hasStaff: {
      title: 'Invita a tu personal',
      subtitle: 'Comparte un enlace, un código o un QR',
    },
    hasAttempt: {
      title: 'Recibe el primer resultado',
      subtitle: 'Pídele a alguien que haga el quiz',
    },
  },
  summary: {
    metGoal_zero: 'Nadie ha cumplido la meta aún',
    metGoal_one: '1 persona cumplió la meta',
    metGoal_other: '{{count}} personas cumplieron la meta',
    nothingDue: 'No hay quizzes pendientes',
    accuracy: 'Precisión del equipo: {{accuracy}}',
    accuracyUp_one: 'Precisión del equipo: {{accuracy}}, 1 punto más',
    accuracyUp_other:
      'Precisión del equipo: {{accuracy}}, {{count}} puntos más',
    accuracyDown_one: 'Precisión del equipo: {{accuracy}}, 1 punto menos',
    accuracyDown_other:
      'Precisión del equipo: {{accuracy}}, {{count}} puntos menos',
  },
  attention: {
    title: 'Requiere atención',
    behind_one: '1 persona va atrasada',
    behind_other: '{{count}} personas van atrasadas',
    sharedGap: 'Punto débil: {{topic}}',
    sharedGapDetail: '{{percent}} dominado, meta {{goal}}%',
    openGaps_one: '1 pregunta sin respuesta',
    openGaps_other: '{{count}} preguntas sin respuesta',
    openGapsDetail: 'Tus documentos no lo cubren',
    openReports_one: '1 problema reportado',
    openReports_other: '{{count}} problemas reportados',
    openReportsDetail: 'El personal señaló una pregunta',
    nothingDue: 'Activa un quiz',
    nothingDueDetail: 'Tu personal no tiene nada pendiente',
    allClear: 'Todo en orden',
    allClearDetail: 'No hay nada pendiente por ahora',
  },
  remind: {
    action: 'Recordar',
    done: 'Recordado hoy',
    sent_zero: 'Nadie necesitaba otro recordatorio hoy.',
    sent_one: 'Recordatorio enviado a 1 persona.',
    sent_other: 'Recordatorio enviado a {{count}} personas.',
  },
  briefing: {
    title: 'Charla antes del turno',
    position: 'Las más falladas · {{position}} de {{total}}',
    next: 'Pregunta siguiente',
    shareHeading: '{{teamName}}: charla antes del turno',
    shareItem: '{{position}}. ¿Verdadero o falso? {{statement}}',
  },
  trend: {
    title: 'Tendencia de precisión',
    goal: 'Meta {{goal}}%',
    now: 'Ahora',
    bar: '{{period}}: {{accuracy}} de precisión',
  },
  people: {
    title: 'Personal',
    progress_zero: 'Ningún quiz hecho',
    progress_one: '1 quiz · {{accuracy}}',
    progress_other: '{{count}} quizzes · {{accuracy}}',
  },
  person: {
    segments: {history: 'Historial', map: 'Mapa', mistakes: 'Errores'},
    joined: 'Se unió el {{date}}',
    behind: 'Aún no cumple la meta',
    trainingRecord: 'Registro de capacitación',
    rank: 'Puesto {{rank}}',
    attempts: 'Últimos quizzes',
    reviewDeck: 'Tarjetas de repaso',
    kinds: {
      counted: 'Cuenta',
      practice: 'Práctica',
      late: 'Tardío',
      review: 'Repaso',
    },
    emptyTitle: 'Aún no hay historial',
    emptyMessage: 'Los resultados aparecerán después de su primer quiz.',
  },
  errors: {},
};
