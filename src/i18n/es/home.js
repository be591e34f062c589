export default {
  onboarding: {
    roleQuestion: '¿Cómo lo vas a usar?',
    privacy: 'Sin cuenta. Todo se queda en este teléfono.',
    continue: 'Continuar',
    getStarted: 'Comenzar',
    specialist: {
      choice: 'Soy especialista',
      choiceHint: 'Registro mis reps y veo mi avance',
      title: 'Sobre ti',
      introduction:
        'Tus posiciones definen lo que ves en Inicio. Siempre puedes registrar cualquier tipo de rep.',
    },
    coach: {
      choice: 'Soy coach',
      choiceHint: 'Registro a varios atletas a la vez',
      title: 'Tu primer atleta',
      introduction: 'Empieza con un atleta. Agrega al resto del equipo en la pestaña Atletas.',
    },
  },
  home: {
    title: 'Inicio',
    startSession: 'Empezar sesión',
    resumeSession: 'Reanudar sesión',
    switchAthlete: 'Cambiar de atleta',
    recentSessions: 'Sesiones recientes',
    seeAll: 'Ver todas',
    emptyTitle: 'Aún no hay sesiones: empieza la primera',
    emptyMessage: 'Registra algunas reps y aquí verás tu mapa de patadas, promedios y tendencias.',
    noAthleteTitle: '¿Quién entrena?',
    noAthleteMessage: 'Agrega un atleta para empezar, o desarchiva uno en la pestaña Atletas.',
  },
  startSession: {
    charting: 'Qué registrar',
    location: 'Lugar',
    checkIn: 'Empezar con un chequeo',
    checkInHint: 'Energía y dolor · opcional',
    athleteRequired: 'Elige al menos un atleta.',
    athleteLimit: 'Una sesión admite hasta {{max}} atletas.',
  },
};
