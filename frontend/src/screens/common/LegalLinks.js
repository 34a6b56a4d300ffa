import { ListCard } from '../../components/lists/ListCard.js';
import { ListRow } from '../../components/lists/ListRow.js';
import { Button, Icon, Notice, Row, SectionTitle } from '../../components/ui/index.js';
import { useLegalLinks } from '../../hooks/useLegalLinks.js';

const OpenFailure = () => (
  <Notice
    role="alert"
    aria-live="polite"
    message="The page could not be opened. Check that this phone has a web browser."
  />
);

/** The terms of use and the privacy policy, side by side. */
export function LegalLinks() {
  const { links, open } = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <>
      {open.error && <OpenFailure />}
      <Row justify="center" wrap>
        {links.map(({ id, title, url }) => (
          <Button
            key={id}
            role="link"
            label={title}
            variant="quiet"
            onPress={() => open.run(url)}
          />
        ))}
      </Row>
    </>
  );
}

/** The same links as a section of Account. */
export function LegalSection() {
  const { links, open } = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <>
      <SectionTitle title="Legal" />
      {open.error && <OpenFailure />}
      <ListCard>
        {links.map(({ id, title, icon, url }) => (
          <ListRow
            key={id}
            role="link"
            icon={icon}
            tone="muted"
            title={title}
            trailing={<Icon name="open-outline" color="muted" />}
            onPress={() => open.run(url)}
          />
        ))}
      </ListCard>
    </>
  );
}
