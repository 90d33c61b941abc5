import { spanInWords, TIMING, type Notice } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { LiveList } from '../components/common/LiveList';
import { Loaded } from '../components/common/Loaded';
import { InnerScreen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { foldRepeats } from '../components/updates/folding';
import { NoticeCard } from '../components/updates/NoticeCard';
import { NoticeSheet } from '../components/updates/NoticeSheet';
import { useMarkingAllRead, useUpdates } from '../hooks/useUpdates';

export function UpdatesScreen(): ReactNode {
  const query = useUpdates();
  const [opened, setOpened] = useState<Notice | null>(null);
  useMarkingAllRead(query.data?.pages[0]);

  const empty = (
    <StateMessage
      icon="bell-outline"
      title="No updates yet"
      message={`Every change to your rides is kept here for ${spanInWords(TIMING.noticeKept)}.`}
    />
  );
  return (
    <InnerScreen title="Updates">
      <Loaded query={query}>
        {({ pages }) => (
          <LiveList
            rows={foldRepeats(pages.flatMap((page) => page.notices))}
            renderRow={({ notice, count }) => (
              <NoticeCard
                notice={notice}
                count={count}
                onAboutPerson={notice.userId ? () => setOpened(notice) : undefined}
              />
            )}
            query={query}
            empty={empty}
          />
        )}
      </Loaded>
      {opened?.userId && (
        <NoticeSheet notice={opened} userId={opened.userId} onClose={() => setOpened(null)} />
      )}
    </InnerScreen>
  );
}
