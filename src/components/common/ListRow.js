import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { AppText } from './AppText';
import { ROW_LAYOUT } from './RowGroup';

/** A row's title with its value at the right. The value wraps below the title when both do not fit. */
function RowContent({ title, titleVariant = 'body', titleColor = 'text', children }) {
  return (
    <View style={styles.wrappingContent}>
      <AppText variant={titleVariant} color={titleColor} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A row that is not a control itself, so that a control among its `children` keeps its own accessibility role. */
export function StaticRow({ leading, ...contentProps }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <RowContent {...contentProps} />
      </View>
    </View>
  );
}

export function PressableRow({ leading, title, titleVariant, titleColor, value, trailing, ...itemProps }) {
  return (
    <List.Item
      role="button"
      aria-label={value ? `${title}, ${value}` : title}
      left={() => leading}
      title={() => (
        <RowContent title={title} titleVariant={titleVariant} titleColor={titleColor}>
          {value && (
            <AppText variant="secondary" color="textSecondary">
              {value}
            </AppText>
          )}
        </RowContent>
      )}
      right={() => trailing}
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.content}
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 0, paddingRight: 0 },
  row: { ...ROW_LAYOUT, minHeight: 53, marginVertical: 0, paddingVertical: 9 },
  content: { flex: 1, flexBasis: 0, paddingLeft: 0 },
  wrappingContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
