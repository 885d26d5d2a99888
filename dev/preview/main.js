import './fonts.css';
import iconUrl from '../../assets/icon.svg';

// A tablet fills its window; anything larger gets a device frame and controls.
const WORKBENCH_QUERY = '(min-width: 1100px) and (min-height: 560px)';

async function startPreview() {
  const iconLink = document.createElement('link');
  document.head.append(Object.assign(iconLink, {rel: 'icon', href: iconUrl}));

  const parameters = new URLSearchParams(location.search);
  const isWorkbench =
    parameters.get('view') !== 'app' && matchMedia(WORKBENCH_QUERY).matches;
  const {renderPage} = isWorkbench
    ? await import('./workbench/workbench')
    : await import('./app_page');

  // A phone has its fonts before the first frame, so text never reflows.
  await Promise.all([...document.fonts].map(font => font.load()));
  await renderPage(document.getElementById('root'), parameters);
}

startPreview();
