import type { List } from '@library/domain/schemas/common';
import type { ConsentNotice } from '@library/domain/schemas/consent';
import type { ReactElement } from 'react';
import { postJson } from '../../api/http';
import { TextArea } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Panel, Section } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';
import { useDates } from '../../hooks/useDates';
import { useRegion } from '../../hooks/useRegion';

const PATH = '/staff/consent-notices';

export function NoticePanel(): ReactElement {
  const notices = useAnswer<List<ConsentNotice>>(PATH);
  const consentUrl = useRegion()?.consentUrl;
  const { day } = useDates();
  const nameOf = ({ version, publishedAt }: ConsentNotice): string =>
    `Version ${version}, ${publishedAt ? `published on ${day(publishedAt)}` : 'the built-in wording'}`;
  return (
    <Panel
      title="Consent notice"
      about={
        <>
          Members agree to this at{' '}
          <a href="/consent" className="link">
            {consentUrl ?? 'the consent page'}
          </a>
          . Link to that address from each library's website.
        </>
      }
    >
      <Answered query={notices}>
        {({ items: [current, ...earlier] }) => (
          <>
            <Form
              initial={{ text: current!.text }}
              onSubmit={(values) => postJson(PATH, values)}
              submitLabel="Publish"
              done="The notice is published."
            >
              <TextArea
                name="text"
                label="Wording"
                rows={9}
                hint={`${nameOf(current!)}. A change becomes a new version; consent given to an earlier one stands.`}
                required
              />
            </Form>
            {earlier.length > 0 && (
              <Section title="Earlier versions">
                {earlier.map((notice) => (
                  <details key={notice.version}>
                    <summary className="cursor-pointer py-1">{nameOf(notice)}</summary>
                    <p className="py-2 wrap-break-word whitespace-pre-line text-ink-soft">{notice.text}</p>
                  </details>
                ))}
              </Section>
            )}
          </>
        )}
      </Answered>
    </Panel>
  );
}
