export default {
  plan: {
    free: 'Free plan',
    freeDescription: '{{limit}} reps a session',
    freeLimitDescription:
      '{{limit}} reps a session across all athletes. Each ad adds {{extension}}, up to {{maxAdCount}} times.',
    premium: 'Premium',
    premiumDescription: 'Unlimited reps, all analytics, no ads',
    goPremium: 'Go Premium',
    manage: 'Manage subscription',
    manageFailed: 'Couldn’t open the store. Find Subscriptions in your store account.',
  },
  limit: {
    title: 'That’s the free limit',
    message: 'Your {{repCount}} reps are saved, and the one you just charted is waiting.',
    extensionsLeft_one: '{{count, number}} extension left this session.',
    extensionsLeft_other: '{{count, number}} extensions left this session.',
    noExtensions: 'No extensions are left this session.',
    severalAdsRequired: 'This session is past the limit, so it takes {{adCount}} ads to make room.',
    watchAd: 'Watch ad for +{{repCount}} reps',
    loadingAd: 'Loading ad…',
    adUnavailable: 'Ad unavailable — try again or go Premium',
    adClosed: 'The ad closed early. Watch it to the end for the extra reps.',
  },
  paywall: {
    title: 'Hashmark Premium',
    benefits: {
      reps: {
        title: 'Unlimited reps',
        description: 'Chart the whole practice, every athlete',
      },
      analytics: {
        title: 'Advanced kickoff and punt analytics',
        description: 'Heat maps, consistency and more',
      },
      ads: {
        title: 'No ads',
        description: 'Nothing between you and the next rep',
      },
    },
    periods: {
      year: 'Yearly',
      month: 'Monthly',
    },
    subscribe: {
      year: 'Subscribe for {{price}} a year',
      month: 'Subscribe for {{price}} a month',
    },
    restore: 'Restore purchases',
    terms: 'Renews until you cancel it in your store account.',
    loadingPlans: 'Loading plans…',
    noPlans: 'The store has no plans to offer right now.',
    active: 'Premium is active. Enjoy unlimited reps.',
    paidUntil: 'Paid through {{date}}',
    purchaseTimeout:
      'The store is taking too long. If your purchase goes through, Premium turns on by itself.',
    notGranted: {
      purchase: 'The store hasn’t confirmed your purchase yet. Premium turns on when it does.',
      restore: 'This store account has no subscription to restore.',
    },
    errors: {
      timeout: 'The store took too long to answer.',
      offline: 'You’re offline. Connect to the internet to reach the store.',
      unavailable: 'The store can’t be reached right now.',
      refused: 'The store refused the purchase. Check your payment method.',
      cancelled: 'Purchase cancelled. Nothing has changed.',
    },
  },
};
