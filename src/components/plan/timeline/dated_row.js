import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isDatable} from '../../../domain/timeline';
import {formatDateRange} from '../../../stores/plan/date_formats';
import {createThemedStyles, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {Row} from '../../cells/row';
import {Chip, ChipGroup} from '../../controls/chip';
import {IconButton} from '../../controls/icon_button';
import {joinDetails} from '../../formatting';
import {formatNodeLabel} from '../../manuscript/node_labels';
import {useStore} from '../../store_context';
import {formatItemDetails, getShownBookTitle} from '../item_labels';
import {ItemMarker} from '../item_marker';

const DAY_WIDTH = 32;
const RAIL_WIDTH = 30;
const LABEL_HEIGHT = 30;

const ItemCard = observer(function ItemCard({item, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {project} = useStore();
  const {title} = item.source;
  const date = project.plan.formatStoryDate(item.date);
  return (
    <Card style={[styles.card, item.kind === 'event' && styles.event]}>
      <Row
        title={title}
        subtitle={formatItemDetails(project, item)}
        onPress={() => actions.openItem(item)}
        style={styles.cardRow}
        accessory={
          <IconButton
            icon={CalendarDays}
            size={SIZES.iconMedium}
            color="textSecondary"
            label={t('plan.actions.changeDateOf', {name: title, date})}
            onPress={() => actions.chooseDate(item)}
          />
        }>
        {project.plan.isOutsideCalendar(item.date) && (
          <ChipGroup style={styles.flag}>
            <Chip
              isSmall
              tone="warning"
              icon={TriangleAlert}
              label={t('plan.outsideCalendar')}
            />
          </ChipGroup>
        )}
      </Row>
    </Card>
  );
});

const SpanLabel = observer(function SpanLabel({item}) {
  const styles = useStyles();
  const {project} = useStore();
  const range = formatDateRange(project.plan.calendar, item.date, item.endDate);
  const bookTitle = item.kind === 'act' && getShownBookTitle(project, item);
  return (
    <View style={styles.span}>
      <AppText variant="captionStrong" numberOfLines={1} style={styles.text}>
        {formatNodeLabel(item.source)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.text}>
        {joinDetails(bookTitle, range)}
      </AppText>
    </View>
  );
});

/** A dated item on the timeline's rail. `actions` come from useItemActions. */
export function DatedRow({row: {item, isDayStart}, actions}) {
  const styles = useStyles();
  const isCard = isDatable(item);
  return (
    <View style={styles.row}>
      <View style={[styles.day, isCard && styles.besideCard]}>
        {isDayStart && (
          <AppText variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
            {item.date.day}
          </AppText>
        )}
      </View>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.marker, isCard && styles.besideCard]}>
          <ItemMarker item={item} />
        </View>
      </View>
      {isCard ? (
        <ItemCard item={item} actions={actions} />
      ) : (
        <SpanLabel item={item} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  day: {
    width: DAY_WIDTH,
    minHeight: LABEL_HEIGHT,
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  rail: {width: RAIL_WIDTH, alignItems: 'center'},
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.border,
  },
  marker: {height: LABEL_HEIGHT, justifyContent: 'center'},
  besideCard: {marginTop: 10},
  card: {flex: 1, marginVertical: SPACING.xs},
  cardRow: {paddingLeft: SPACING.md},
  event: {
    borderColor: colors.accentBackground,
    backgroundColor: colors.accentBackground,
  },
  flag: {marginTop: SPACING.xs},
  span: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
  text: {maxWidth: '100%'},
}));
