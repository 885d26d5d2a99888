import {Header, LargeTitle} from './header';
import {Screen} from './screen';
import {ScreenBlock} from './screen_content';

/** A Screen with a large `title` above one full-size state, such as EmptyState. */
export function EmptyScreen({title, subtitle, header = <Header />, children}) {
  return (
    <Screen header={header}>
      <ScreenBlock>
        <LargeTitle title={title} subtitle={subtitle} />
      </ScreenBlock>
      {children}
    </Screen>
  );
}
