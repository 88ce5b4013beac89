import type { VisibleLead } from '@/services/replica';
import { chosenChanges, compareEdit } from '@/services/sync/review/comparison';
import type { Decision } from '@/services/sync/review/decisions';
import { repaired } from '@/services/sync/review/repairs';
import type { ReviewCase } from '@/services/sync/review/reviewCase';
import { STAGES } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { DAY_MS, shiftInstant } from '@clinic-crm/core/time';

import type { Random } from '../../../bench/generator/random';
import type { TestDevice } from '../support/testDevice';

import type { Patients } from './patients';
import type { Referee } from './referee';

/** Someone who works on one device, doing only what its screens allow. */
export class SimulatedMember {
  private openForm: VisibleLead | null = null;

  constructor(
    readonly device: TestDevice,
    private readonly random: Random,
    private readonly patients: Patients,
    private readonly referee: Referee
  ) {}

  closeForm(): void {
    this.openForm = null;
  }

  async act(): Promise<void> {
    const { device, random } = this;
    if (!device.engine.standing.hasLeads) return;
    // Sorted by name, which unlike an id is the same in every run of a seed.
    const leads = (await device.leads()).sort((one, other) => one.name.localeCompare(other.name));
    const lead = leads.length > 0 ? random.pick(leads) : undefined;
    const action = !lead
      ? () => this.create()
      : random.weighted<() => Promise<unknown>>([
          [() => this.create(), 2],
          [() => this.useForm(lead), 6],
          [() => this.edit(this.look(lead)), 6],
          [() => device.log(lead.id, this.patients.word()), 4],
          [() => this.remind(lead), 3],
          [() => this.remove(this.look(lead)), 0.5],
          [() => this.review(), 5],
        ]);
    await this.referee.witness(device, () =>
      action().catch(error => {
        // The form shows a rule's refusal, and keeps what was typed.
        if (!(error instanceof Refusal)) throw error;
      })
    );
  }

  private look(lead: VisibleLead): VisibleLead {
    this.referee.noteSeen(this.device, lead);
    return lead;
  }

  private create() {
    const { engine } = this.device;
    const { name, phone, word } = this.patients;
    const fields = { name: name(), phone: phone(), notes: word() };
    return engine.submit({ type: 'createLead', leadId: engine.newId(), fields });
  }

  private remove(opened: VisibleLead) {
    return this.device.engine.submit({ type: 'deleteLead', leadId: opened.id }, { opened });
  }

  /** Opens a form now, and saves it on some later turn. */
  private async useForm(lead: VisibleLead) {
    const opened = this.openForm;
    this.openForm = opened ? null : this.look(lead);
    if (opened) await this.edit(opened);
  }

  private edit(opened: VisibleLead) {
    const { random, patients } = this;
    const { engine } = this.device;
    const { clinic, members, exams } = engine.directory!;
    const stage = random.pick(STAGES);
    const move = {
      stage,
      ...(stage === 'lost' && { lossReason: random.pick(clinic.lossReasons) }),
      ...(stage === 'scheduled' && { scheduledAt: shiftInstant(engine.now(), 3 * DAY_MS) }),
    };
    const changes = random.weighted<object>([
      [{ notes: patients.word() }, 4],
      [{ name: patients.name() }, 1],
      [{ phone: patients.phone() }, 0.5],
      [{ ownerId: random.pick(members).id }, 1],
      [{ examIds: [random.pick(exams).id], notes: patients.word() }, 1],
      [move, 5],
      [{ undoMove: true }, 1],
    ]);
    return engine.edit(opened, changes);
  }

  private async remind({ id: leadId }: VisibleLead) {
    const { engine } = this.device;
    const dueAt = shiftInstant(engine.now(), 5 * DAY_MS);
    const reminderId = (await this.device.reminders()).find(each => each.leadId === leadId)?.id;
    const fields = { kind: 'follow_up', dueAt } as const;
    const add = { type: 'addReminder', leadId, reminderId: engine.newId(), fields } as const;
    const choice = this.random.below(4);
    if (!reminderId || choice === 0) return engine.submit(add);
    if (choice === 1) return engine.submit({ type: 'deleteReminder', leadId, reminderId });
    const changes = choice === 2 ? { dueAt } : ({ status: 'done' } as const);
    return engine.submit({ type: 'editReminder', leadId, reminderId, changes });
  }

  private async review() {
    const [first] = await this.device.inReview();
    const reviewCase = first && (await this.device.reviewCase(first.key));
    if (reviewCase) await this.device.engine.resolve(first.key, this.decideOn(reviewCase));
  }

  private decideOn({ entry: { command, opened, cause }, target, matches }: ReviewCase): Decision {
    if (this.random.chance(0.15)) return { kind: 'discard' };
    if (cause?.code === 'duplicate') {
      const [match] = matches;
      return match && command.type === 'createLead' && this.random.chance(0.5)
        ? { kind: 'useExisting', leadId: match.id }
        : { kind: 'resend', allowDuplicate: true };
    }
    if (command.type === 'createLead') return { kind: 'resend' };
    if (command.type === 'deleteLead') {
      return target?.id === command.leadId
        ? { kind: 'deleteAnyway', target: this.look(target) }
        : { kind: 'discard' };
    }
    if (!target) return { kind: 'recreate' };
    if (command.type !== 'editLead') return { kind: 'resend', leadId: target.id };
    const chosen = chosenChanges(compareEdit(opened!, command.changes, this.look(target)), {});
    const directory = this.device.engine.directory!;
    const replacements = { lossReason: directory.clinic.lossReasons[0] };
    return {
      kind: 'applyEdit',
      target,
      changes: repaired(chosen, directory, target, replacements),
    };
  }
}
