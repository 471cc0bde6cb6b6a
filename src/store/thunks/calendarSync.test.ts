import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { storeAppointment } from '../../../dev/inMemoryApi/bookingHandlers';
import { setUpDevice } from '../../../tests/setUpDevice';
import { DAY_MS } from '../../utils/dateTime';
import { exportAppointments } from './calendarSync';
import { loadPreferences, updatePreferences } from './preferences';
import { expireSession } from './session';

test('an incomplete first sync keeps the event of an appointment that is not pulled yet', async () => {
  const { api, client, device } = await setUpDevice();
  const { user } = api.state;
  const { calendar, device: phone } = createTestDeviceServices();
  phone.setState({ calendarPermission: 'granted' });
  const firstPage = { ...api.state.readSyncPage(0), hasMore: true };
  const start = new Date(Date.now() + DAY_MS).toISOString();
  storeAppointment(api.state, { start, clientId: client.id, serviceName: 'Refill' });
  await device.synchronize();
  await device.dispatch(loadPreferences(user.id));
  await device.dispatch(updatePreferences({ calendarConnectionId: 'connection-1' }));
  await device.dispatch(exportAppointments(calendar));
  await device.dispatch(expireSession());
  await device.signIn({ token: 'new-token', user });
  await device.dispatch(loadPreferences(user.id));
  api.handlers['GET /sync'] = () => {
    api.isOffline = true;
    return firstPage;
  };
  await device.synchronize();

  await device.dispatch(exportAppointments(calendar));

  expect(phone.getState().calendarEvents).toMatchObject([{ title: 'Priya: Refill' }]);
});
