export default {
  plan: {
    free: 'Plan gratis',
    freeDescription: '{{limit}} reps por sesión',
    freeLimitDescription:
      '{{limit}} reps por sesión entre todos los atletas, +{{extension}} por anuncio, hasta {{maxAdCount}} anuncios',
    premium: 'Premium',
    premiumDescription: 'Reps ilimitadas, análisis avanzado, sin anuncios',
    goPremium: 'Hazte Premium',
    manage: 'Administrar suscripción',
    manageFailed: 'No se pudo abrir la tienda. Busca Suscripciones en tu cuenta de la tienda.',
  },
  limit: {
    title: 'Llegaste al límite gratis',
    message: 'Tus {{repCount}} reps están guardadas y la que acabas de registrar está en espera.',
    extensionsLeft_one: 'Queda {{count, number}} extensión en esta sesión.',
    extensionsLeft_other: 'Quedan {{count, number}} extensiones en esta sesión.',
    noExtensions: 'No quedan extensiones en esta sesión.',
    severalAdsRequired:
      'Esta sesión ya pasó el límite: se necesitan {{adCount}} anuncios para seguir.',
    watchAd: 'Ver anuncio por +{{repCount}} reps',
    loadingAd: 'Cargando anuncio…',
    adUnavailable: 'Anuncio no disponible: intenta de nuevo o hazte Premium',
    adClosed: 'El anuncio se cerró antes de terminar. Míralo completo para obtener las reps.',
  },
  paywall: {
    title: 'Hashmark Premium',
    benefits: {
      reps: {
        title: 'Reps ilimitadas',
        description: 'Toda la práctica, todos los atletas',
      },
      analytics: {
        title: 'Análisis de salidas y despejes',
        description: 'Mapas de calor, consistencia y más',
      },
      ads: {
        title: 'Sin anuncios',
        description: 'Nada entre tú y la siguiente rep',
      },
    },
    periods: {
      year: 'Anual',
      month: 'Mensual',
    },
    subscribe: {
      year: 'Suscribirme por {{price}} al año',
      month: 'Suscribirme por {{price}} al mes',
    },
    restore: 'Restaurar compras',
    terms: 'La suscripción se renueva hasta que la canceles.',
    loadingPlans: 'Cargando planes…',
    noPlans: 'La tienda no tiene planes disponibles por ahora.',
    active: 'Premium está activo. Disfruta tus reps ilimitadas.',
    paidUntil: 'Pagado hasta el {{date}}',
    purchaseTimeout:
      'La tienda está tardando demasiado. Si tu compra se completa, Premium se activará solo.',
    notGranted: {
      purchase: 'La tienda aún no confirma tu compra. Premium se activará cuando lo haga.',
      restore: 'Esta cuenta de la tienda no tiene una suscripción que restaurar.',
    },
    errors: {
      timeout: 'La tienda tardó demasiado en responder.',
      offline: 'No tienes conexión. Conéctate a internet para usar la tienda.',
      unavailable: 'La tienda no está disponible por ahora.',
      refused: 'La tienda rechazó la compra. Revisa tu forma de pago.',
      cancelled: 'Compra cancelada. No cambió nada.',
    },
  },
};
