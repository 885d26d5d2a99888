import {installSampleSeries} from '../../dev/sample';
import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {startApp} from '../support/app';

test('the sample series opens with three books and no warning', async () => {
  const services = createMemoryServices();
  await installSampleSeries(services.projectFs);
  const store = await startApp(services);
  await store.openProject(store.library.projects[0].id);
  await store.project.waitUntilIdle();
  expect(store.project.manuscript.books).toHaveLength(3);
  expect(store.project.warnings).toEqual([]);
  expect(store.notices.items).toEqual([]);
});
