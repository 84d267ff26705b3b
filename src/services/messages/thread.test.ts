import { buildMessage, buildMessages } from '../../../test/fixtures/messages';
import { mergeMessages, mergeNewestPage } from './thread';

describe('mergeMessages', () => {
  it('orders messages by sequence and drops duplicates', () => {
    const thread = mergeMessages([buildMessage(1), buildMessage(3)], buildMessages(2, 3));

    expect(thread).toEqual(buildMessages(1, 3));
  });

  it('keeps a read mark when an older copy of the message arrives', () => {
    const thread = mergeMessages([buildMessage(1)], [buildMessage(1, { readAt: null })]);

    expect(thread).toEqual([buildMessage(1)]);
  });
});

describe('mergeNewestPage', () => {
  it('keeps older messages that are contiguous with the page', () => {
    expect(mergeNewestPage(buildMessages(1, 3), buildMessages(4, 6))).toEqual(buildMessages(1, 6));
  });

  it('drops older messages that a gap separates from the page', () => {
    expect(mergeNewestPage(buildMessages(1, 3), buildMessages(5, 6))).toEqual(buildMessages(5, 6));
  });

  it('keeps a message that arrived while the page was loading', () => {
    expect(mergeNewestPage([buildMessage(3)], buildMessages(1, 2))).toEqual(buildMessages(1, 3));
  });
});
