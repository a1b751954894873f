// What staff set on a development's calendar: its weekly templates and its own holidays.

const { formatDay } = require("../../../rules/dates");
const {
  MAX_TEMPLATES,
  WEEKDAYS,
  templateProblem,
  templatesClash,
} = require("../../../rules/slots");
const db = require("../../database");
const once = require("../../database/once");
const { conflict, invalid, notFound } = require("../../errors");
const HolidayService = require("../holidays/HolidayService");
const SlotService = require("./SlotService");

async function findInScope(caller, model, id, thing) {
  const found = await model.findOne({ where: { id, developmentId: caller.developmentIds } });
  if (!found) throw notFound(thing);
  return found;
}

const findTemplate = (caller, id) => findInScope(caller, db.models.SlotTemplate, id, "template");

function checkTemplate(template, others) {
  const problem = templateProblem(template);
  if (problem) throw invalid(problem);
  if (others.some((other) => templatesClash(template, other))) {
    const when = `${WEEKDAYS[template.weekday - 1]}s at ${template.start}`;
    throw conflict("templateExists", `There is already a slot on ${when}. Edit that one instead.`);
  }
}

async function createHoliday({ developmentId, date, name }) {
  const existing = await HolidayService.nameOn(developmentId, date);
  if (existing) {
    throw conflict("holidayExists", `${formatDay(date)} is already a holiday: ${existing}.`);
  }
  return (await db.models.Holiday.create({ developmentId, date, name })).get();
}

class CalendarService {
  /** A development's templates, in the order of the week. */
  static templates(caller, developmentId) {
    caller.siteOf(developmentId);
    const order = ["kind", "weekday", "start", "firstDate"].map((field) => [field]);
    return db.models.SlotTemplate.findAll({ where: { developmentId }, order });
  }

  /** Adds all of `templates` or none. Their slots exist when this resolves. */
  static addTemplates(caller, developmentId, templates) {
    caller.siteOf(developmentId);
    return SlotService.refreshAfter(developmentId, async () => {
      const all = await CalendarService.templates(caller, developmentId);
      if (all.length + templates.length > MAX_TEMPLATES) {
        throw invalid(`A development can have at most ${MAX_TEMPLATES} weekly slots.`);
      }
      for (const template of templates) {
        checkTemplate(template, all);
        all.push(template);
      }
      return db.models.SlotTemplate.bulkCreate(templates.map((t) => ({ ...t, developmentId })));
    });
  }

  /** Changes a template. Bookings in the slots that it no longer makes stand. */
  static async editTemplate(caller, id, changes) {
    const { developmentId } = await findTemplate(caller, id);
    return SlotService.refreshAfter(developmentId, async () => {
      const template = (await findTemplate(caller, id)).set(changes);
      const all = await CalendarService.templates(caller, developmentId);
      checkTemplate(
        template,
        all.filter((other) => other.id !== id),
      );
      return template.save();
    });
  }

  /** Removes a template. Bookings in its slots stand. */
  static async removeTemplate(caller, id) {
    const template = await findTemplate(caller, id);
    await SlotService.refreshAfter(template.developmentId, () => template.destroy());
  }

  /** Closes a day's slots in one development. Its bookings are flagged, and their owners told. */
  static addHoliday(caller, { developmentId, date, name, requestId }) {
    caller.siteOf(developmentId);
    return once(caller, requestId, `holiday ${developmentId} ${date}`, () =>
      SlotService.refreshAfter(developmentId, () => createHoliday({ developmentId, date, name })),
    );
  }

  /** Removes a holiday that staff added. A bundled one is out of their scope. */
  static async removeHoliday(caller, id) {
    const holiday = await findInScope(caller, db.models.Holiday, id, "holiday");
    await SlotService.refreshAfter(holiday.developmentId, () => holiday.destroy());
  }
}

module.exports = CalendarService;
