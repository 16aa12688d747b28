import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FooterBar } from '../../../components/FooterBar';
import { Notice } from '../../../components/Notice';
import { useKits } from '../../../hooks/useKits';
import { useLayout } from '../../../hooks/useLayout';
import { hasMusic } from '../../../music/backup';
import type { KitRecord } from '../../../storage/KitStore';
import { PadActionBar } from '../../pads/PadActionBar';
import { PadWorkspace } from '../../pads/PadWorkspace';
import { usePadEditor } from '../../pads/usePadEditor';
import { DetailPage, useHasInspector } from '../detail/DetailPage';
import { describeKit, describeKitContents } from '../library/useKitItems';
import { KitMenu } from './KitMenu';
import { LoadKitButton } from './LoadKitButton';
import { useKitBank } from './useKitBank';

function KitPage({ kit }: { kit: KitRecord }): ReactElement {
  // A snapshot needs the width for its four groups.
  const hasInspector = useHasInspector() && kit.kind === 'kit';
  const { size, short } = useLayout();
  const editor = usePadEditor(useKitBank(kit), hasInspector);
  const isEmpty = !hasMusic(editor.bank.project);
  const subtitle =
    size === 'phone' ? describeKitContents(kit) : describeKit(kit);

  return (
    <DetailPage
      title={kit.name}
      subtitle={short ? undefined : subtitle}
      actions={
        <>
          {short && <LoadKitButton kit={kit} variant="quiet" />}
          <KitMenu kit={kit} />
        </>
      }
      hasFixedControls
      footer={
        <FooterBar style={size === 'desktop' && styles.footerRow}>
          <PadActionBar editor={editor} isPrimary={false} />
          {!short && <LoadKitButton kit={kit} variant="primary" />}
        </FooterBar>
      }
    >
      {isEmpty && !short && (
        <Notice message="Tap a pad to give it a sound. Every change is saved as you go." />
      )}
      <PadWorkspace editor={editor} />
    </DetailPage>
  );
}

export function KitDetail({ id }: { id: string }): ReactElement | null {
  const kit = useKits().find(other => other.id === id);
  return kit ? <KitPage kit={kit} /> : null;
}

const styles = StyleSheet.create({ footerRow: { flexDirection: 'row' } });
