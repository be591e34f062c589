import { ads } from './ads';

test.each(['loadRewarded', 'showRewarded'])(
  '%s reports that the ad is unavailable',
  async (methodName) => {
    await expect(ads[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);
