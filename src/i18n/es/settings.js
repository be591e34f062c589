export default {
  settings: {
    title: 'Ajustes',
    display: 'Pantalla',
    plan: 'Plan',
    data: 'Tus datos',
    units: {
      title: 'Unidades',
      labels: {
        yd: 'Yardas',
        m: 'Metros',
      },
      hints: {
        m: 'Las líneas y los rangos de distancia siguen en yardas',
      },
    },
    fieldMarkings: {
      title: 'Marcas del campo',
      labels: {
        highSchool: 'Preparatoria',
        college: 'Universidad',
        pro: 'Profesional',
      },
      hints: {
        highSchool: 'Hashes más abiertos, postes anchos',
        college: 'Hashes abiertos, postes angostos',
        pro: 'Hashes alineados con los postes',
      },
    },
    theme: {
      title: 'Tema',
      labels: {
        system: 'Sistema',
        light: 'Claro',
        dark: 'Oscuro',
      },
      hints: {
        light: 'Se lee mejor bajo el sol',
      },
    },
    language: {
      title: 'Idioma',
      labels: {
        system: 'Sistema',
        en: 'English',
        es: 'Español',
      },
    },
  },
  about: {
    title: 'Acerca de Hashmark',
    description: 'Todo se queda en este teléfono',
    version: 'Versión {{version}}',
    privacy: 'Privacidad',
    privacyStatement:
      'Hashmark no tiene cuentas ni recopila nada sobre ti. Tus atletas, reps y videos se quedan en este teléfono y no entran en su respaldo en la nube.\n\nUn respaldo, una hoja de cálculo, una imagen o un video solo se comparte cuando tú lo pides. Las únicas otras conexiones son con tu tienda de apps, para Premium, y para cargar un anuncio que decidas ver.',
    licenses: 'Licencias de las fuentes',
  },
};
