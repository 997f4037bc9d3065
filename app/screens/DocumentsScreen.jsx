import { useEffect, useState } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { UploadDialog } from '../components/documents/UploadDialog';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { EmptyState, Loaded } from '../components/States';
import { documentDetail } from '../helpers/documentText';
import { useAction } from '../hooks/useAction';
import { useDocumentAccess } from '../hooks/useDocumentAccess';
import { useResource } from '../hooks/useResource';
import { useSites } from '../hooks/useSite';
import { forgetDeletedDocuments, shareDocument } from '../services/files';
import { pickDocument } from '../services/pickers';

// A longer list would bury the account's own documents.
const MAX_SITE_LINKS = 20;

function SiteLinks({ navigation }) {
  const sites = useSites().data ?? [];
  if (sites.length === 0) return null;
  if (sites.length > MAX_SITE_LINKS) {
    return <Banner message="Open a site to see its documents." />;
  }
  return (
    <Section title="Site documents">
      {sites.map(({ id, name }) => (
        <Row
          key={id}
          icon="folder-outline"
          label={name}
          onPress={() => navigation.push('Documents', { siteId: id })}
        />
      ))}
    </Section>
  );
}

export function DocumentsScreen({ route, navigation }) {
  const siteId = route.params?.siteId;
  const { ownerName, mayEdit } = useDocumentAccess(siteId);
  const documents = useResource('/documents', siteId && { siteId });
  const [picked, setPicked] = useState(null);
  const pick = useAction(pickDocument, { onSuccess: setPicked });
  const share = useAction(shareDocument);

  useEffect(() => {
    if (documents.data) forgetDeletedDocuments(siteId, documents.data);
  }, [siteId, documents.data]);

  const empty = (
    <EmptyState
      icon="file-document-outline"
      title="No documents yet"
      message={
        mayEdit
          ? 'Keep contracts, warranties, service reports and manuals here, as PDFs or pictures.'
          : 'Owners and operators of this site can add them.'
      }
    />
  );

  return (
    <Screen
      title="Documents"
      subtitle={ownerName}
      banner={<ConnectionBanner />}
      onRefresh={documents.refetch}
      footer={
        mayEdit && (
          <Button label="Add document" icon="plus" disabled={pick.disabled} onPress={pick.mutate} />
        )
      }
    >
      <Banner tone="critical" message={(pick.error ?? share.error)?.message} />
      <Loaded resource={documents} empty={empty}>
        {(list) => (
          <Section note="Press and hold a document to share it. Once opened, it stays readable offline.">
            {list.map((document) => (
              <Row
                key={document.id}
                icon={document.mime.startsWith('image/') ? 'file-image-outline' : 'file-pdf-box'}
                label={document.title}
                detail={documentDetail(document)}
                dimmed={share.isPending && share.variables.id === document.id}
                onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
                onLongPress={() => share.mutate(document)}
              />
            ))}
          </Section>
        )}
      </Loaded>
      {siteId ? null : <SiteLinks navigation={navigation} />}
      {picked && <UploadDialog file={picked} siteId={siteId} onClose={() => setPicked(null)} />}
    </Screen>
  );
}
