import { StyleSheet } from 'react-native';

import { conditionText, ruleTitle } from '../../helpers/ruleWords';
import { space } from '../../theme';
import { Card } from '../Card';
import { ChipRow, SeverityChip } from '../Chip';
import { RuleEditor } from './RuleEditor';
import { RuleHeading } from './RuleHeading';
import { RulePreview } from './RulePreview';
import { Watching } from './Watching';

/** One rule. Open, it shows the editor, or to a viewer only the preview. */
export function RuleCard({ site, rule, isOpen, mayEdit, onPress, onDirtyChange }) {
  const isEditing = isOpen && mayEdit;
  return (
    <Card style={[styles.card, isEditing && styles.editing]}>
      <RuleHeading
        siteId={site.id}
        title={isEditing ? conditionText(rule) : ruleTitle(rule)}
        {...{ rule, isOpen, mayEdit, onPress }}
      >
        {!isEditing && (
          <ChipRow>
            <SeverityChip severity={rule.severity} />
            <Watching site={site} rule={rule} withClearLevel={isOpen} style={styles.watching} />
          </ChipRow>
        )}
      </RuleHeading>
      {isEditing && <RuleEditor site={site} rule={rule} onDirtyChange={onDirtyChange} />}
      {isOpen && !mayEdit && <RulePreview site={site} rule={rule} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  editing: { paddingBottom: space.md },
  watching: { flexGrow: 1, flexBasis: 150 },
});
