import { Image, ScrollView, StyleSheet } from 'react-native';

import { api } from '../api/client';
import { Banner } from '../components/Banner';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { PdfView } from '../components/documents/PdfView';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ConfirmAction } from '../components/ConfirmAction';
import { Loaded } from '../components/States';
import { documentDetail } from '../helpers/documentText';
import { useAction } from '../hooks/useAction';
import { useDocumentAccess } from '../hooks/useDocumentAccess';
import { useResource } from '../hooks/useResource';
import { useStoredFile } from '../hooks/useStoredFile';
import { documentFile, shareDocument } from '../services/files';
import { colors } from '../theme';

const MAX_ZOOM = 5;

function Picture({ uri, title }) {
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.backdrop}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={title}
        resizeMode="contain"
        style={styles.fill}
      />
    </ScrollView>
  );
}

function Contents({ document, onShare }) {
  const Viewer = document.mime.startsWith('image/') ? Picture : PdfView;
  return (
    <Loaded resource={useStoredFile(documentFile(document))}>
      {(uri) => <Viewer uri={uri} title={document.title} onOpenElsewhere={onShare} />}
    </Loaded>
  );
}

function DeleteButton({ document, onDeleted }) {
  const { mayEdit } = useDocumentAccess(document.siteId);
  const remove = useAction(() => api.delete(`/documents/${document.id}`), {
    refreshes: ['/documents'],
    onSuccess: onDeleted,
  });
  if (!mayEdit) return null;
  return (
    <ConfirmAction
      action={remove}
      title="Delete this document?"
      message={`“${document.title}” will be gone for everyone who can see it now.`}
      confirmLabel="Delete"
    >
      {(trigger) => <IconButton icon="delete-outline" label="Delete document" {...trigger} />}
    </ConfirmAction>
  );
}

export function DocumentViewerScreen({ route, navigation }) {
  const resource = useResource(`/documents/${encodeURIComponent(route.params.documentId)}`);
  const document = resource.data;
  const share = useAction(() => shareDocument(document));
  const actions = document && (
    <>
      <IconButton icon="share-variant" label="Share" onPress={share.mutate} />
      <DeleteButton document={document} onDeleted={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      title={document?.title ?? 'Document'}
      subtitle={document && documentDetail(document)}
      banner={<ConnectionBanner />}
      actions={actions}
      footer={share.error && <Banner tone="critical" message={share.error.message} />}
    >
      <Loaded resource={resource}>
        {() => <Contents document={document} onShare={share.mutate} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, backgroundColor: colors.well },
  fill: { flexGrow: 1 },
});
