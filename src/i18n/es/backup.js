export default {
  backup: {
    title: 'Respaldar',
    lastBackup: 'Último respaldo: {{date}}',
    noBackup: 'Aún no hay respaldo',
    explanation:
      'Este teléfono tiene la única copia de tu entrenamiento. Un respaldo es un archivo con todos los atletas, sesiones, reps y chequeos. Guárdalo fuera de este teléfono.',
    noVideos: 'Los respaldos no incluyen videos.',
    save: 'Guardar respaldo',
  },
  restore: {
    title: 'Restaurar un respaldo',
    introTitle: 'Recupera tu entrenamiento',
    introMessage:
      'Al restaurar se agrega lo que falta en este teléfono. No se cambia ni se borra nada, y verás lo nuevo antes de confirmar.',
    chooseFile: 'Elegir archivo',
    chooseAnotherFile: 'Elegir otro archivo',
    reading: 'Revisando el archivo…',
    confirm: 'Restaurar',
    fromFile: 'De {{fileName}}',
    planTitles: {
      preview: 'Se agregará',
      restoring: 'Restaurando…',
      done: 'Se agregó',
    },
    stillRestoring: 'Espera a que termine la restauración.',
    done: 'Tu respaldo se restauró.',
    nothingNewTitle: 'No hay nada que agregar',
    nothingNewMessage: 'Todo lo de este respaldo ya está en este teléfono.',
    nothingChanged: 'No se cambió nada.',
    collections: {
      athletes: 'Atletas',
      sessions: 'Sesiones',
      reps: 'Reps',
      checkIns: 'Chequeos',
    },
    recordNames: {
      athletes: 'El atleta {{recordNumber}} del archivo',
      sessions: 'La sesión {{recordNumber}} del archivo',
      reps: 'La rep {{recordNumber}} del archivo',
      checkIns: 'El chequeo {{recordNumber}} del archivo',
    },
    errors: {
      tooLarge: 'Este archivo supera el límite de {{maxSizeMb}} MB para un respaldo.',
      unreadable:
        'No se pudo leer este archivo. Revisa que sea un respaldo guardado en este teléfono como texto UTF-8.',
      encoding:
        'Este archivo no es texto UTF-8. Si es un respaldo que editaste, guárdalo de nuevo como UTF-8.',
      foreign: 'Este archivo no es un respaldo de Hashmark.',
      damaged: 'Este respaldo está incompleto o dañado. Prueba con otra copia.',
      newerVersion:
        'Este respaldo es de una versión más reciente de Hashmark. Actualiza la app e intenta de nuevo.',
      invalidSection: 'La parte “{{field}}” de este respaldo falta o está dañada.',
      invalidValue: '{{record}} tiene un valor incorrecto en “{{field}}”: {{value}}.',
      missingValue: '{{record}} no tiene “{{field}}”.',
      incompleteRep: '{{record}} no tiene el resultado o la medida que requiere su tipo.',
      duplicate: '{{record}} aparece dos veces.',
      missingAthlete: '{{record}} menciona a un atleta que no está en el respaldo.',
      missingSession: '{{record}} menciona una sesión que no está en el respaldo.',
      athleteNotInSession: '{{record}} menciona a un atleta que no está en su sesión.',
      writeFailed:
        'La restauración se detuvo porque tu teléfono no pudo guardar. Libera espacio y restaura el mismo archivo para agregar el resto.',
    },
  },
};
