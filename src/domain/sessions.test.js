import { getRecentLocations } from './sessions';

test('lists each recent location once and skips blank ones', () => {
  const sessions = ['Stadium', '', 'stadium', 'Indoor'].map((location) => ({ location }));

  expect(getRecentLocations(sessions)).toEqual(['Stadium', 'Indoor']);
});
