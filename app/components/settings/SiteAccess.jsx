import { api } from '../../api/client';
import { ROLE_LABELS, ROLE_POWERS } from '../../helpers/roleText';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../Banner';
import { Row, Section } from '../Section';
import { Toggle } from '../Toggle';
import { ConfirmAction } from '../ConfirmAction';

/** The user's own part in a site, and the action that ends it: deleting or leaving. */
export function SiteAccess({ site, ownMembership, end }) {
  const isOwner = site.role === 'owner';
  const setViewOnly = useAction((viewOnly) => api.patch(ownMembership, { viewOnly }), {
    refreshes: ['/sites', `/sites/${site.id}/members`],
  });
  const ending = isOwner
    ? {
        label: 'Delete site',
        title: `Delete ${site.name}?`,
        message:
          'Its history, alerts and documents are deleted for all members, and its gateway is cut off. It cannot be undone.',
        confirmLabel: 'Delete',
      }
    : {
        label: 'Leave site',
        title: `Leave ${site.name}?`,
        message: 'You get no more of its alerts. Only an owner can add you again.',
        confirmLabel: 'Leave',
      };

  return (
    <>
      <Section title="Your access">
        <Row
          icon="shield-account-outline"
          label={ROLE_LABELS[site.role]}
          detail={ROLE_POWERS[site.role]}
        />
        {isOwner && (
          <Toggle
            icon="eye-outline"
            label="View only"
            detail="Hides the controls from you. You stay an owner."
            value={setViewOnly.isPending ? setViewOnly.variables : site.viewOnly}
            disabled={setViewOnly.disabled}
            onChange={(viewOnly) => setViewOnly.mutate(viewOnly)}
          />
        )}
        <ConfirmAction action={end} {...ending}>
          {(trigger) => (
            <Row
              danger
              icon={isOwner ? 'delete-outline' : 'logout'}
              label={ending.label}
              {...trigger}
            />
          )}
        </ConfirmAction>
      </Section>
      <Banner tone="critical" message={setViewOnly.error?.message} />
    </>
  );
}
