import { suggestedRule, type RuleOffer } from '@couple-verdict/contract';
import { ApiError } from '../../../platform/http/apiError';
import { recordNotice } from '../../notices/recordNotice';
import { asParty, type Acting } from './party';
import { saveJoint, saveOther, saveOwn, tellBoth } from './records';
import { writeScreened } from './screening';
import { proposalOf } from './view';

/**
 * A party names the words that they agree to. They become the rule if the other has proposed the
 * same, and are a proposal if not. So nobody can be held to words that they have not read.
 */
export function offerRule(acting: Acting, { text, basedOn }: RuleOffer): Promise<void> {
  const { services, caseId } = acting;
  return writeScreened(acting, {
    text,
    admit(party) {
      if (!party.otherId) throw new ApiError('wrongState');
      return [suggestedRule(party.verdict), party.joint?.rule, proposalOf(party)?.text];
    },
    async save(tx, party) {
      const theirs = party.other?.proposedRule ?? null;
      const isAgreed = text === theirs;
      const isStanding = text === party.joint?.rule;
      // A lost reply brings the same request again, after the proposal that it answered has gone.
      const isRepeat = !theirs && (isStanding || Boolean(party.own?.proposedRule));
      if (!isAgreed && !isRepeat && basedOn !== theirs) throw new ApiError('editConflict');

      if (isAgreed) await saveJoint(tx, party, { rule: text, ruleAgreedAt: services.now() });
      await saveOwn(tx, party, { proposedRule: isAgreed || isStanding ? null : text });
      await saveOther(tx, party, { proposedRule: null });
      await tellBoth(tx, party);
      const isNews = isAgreed || (!isStanding && text !== party.own?.proposedRule);
      if (!isNews || !party.otherId) return;
      const kind = isAgreed ? 'ruleAgreed' : 'ruleProposed';
      await recordNotice(services, tx, { kind, caseId, userIds: [party.otherId] });
    },
  });
}

export function withdrawProposal(acting: Acting): Promise<void> {
  return asParty(acting, async (tx, party) => {
    await saveOwn(tx, party, { proposedRule: null });
    await tellBoth(tx, party);
  });
}
