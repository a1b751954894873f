// The demo's invented people.

const { idFor } = require("./Chance");

const DEMO_EMAILS = {
  staff: "staff@demo.example",
  owner: "owner@demo.example",
  contractor: "contractor@demo.example",
};

const GIVEN_NAMES =
  "Wei Ming,Mei Ling,Jun Jie,Hui Min,Kok Leong,Grace,Marcus,Rachel,Daniel,Shu Fen";
const SURNAMES = "Tan,Lim,Lee,Ng,Ong,Wong,Goh,Chua,Koh,Teo,Yeo,Low";
const NAME_PARTS = {
  chinese: [SURNAMES, GIVEN_NAMES],
  malay: ["Siti Aminah binte,Nur Farah binte,Hafiz bin,Iskandar bin", "Yusof,Rahman,Ismail,Salleh"],
  indian: ["Ravi,Priya,Anand,Deepa,Suresh,Kavitha", "Nair,Pillai,Menon,Krishnan,Raman"],
};

const person = (role, email, displayName, more) => ({
  id: idFor(email),
  role,
  email,
  displayName,
  phone: null,
  companyName: null,
  ...more,
});

const STAFF = [
  person("staff", DEMO_EMAILS.staff, "Adeline Chua"),
  person("staff", "faizal@demo.example", "Faizal Hamid"),
];

const firm = (email, displayName, companyName, categories) => ({
  ...person("contractor", email, displayName, { companyName }),
  categories,
});

/** `categories` are those of which each is the usual contractor. */
const CONTRACTORS = [
  firm(DEMO_EMAILS.contractor, "Kumar Selvam", "Ace Tiling and Plaster", ["Floor", "Wall"]),
  firm("paint@demo.example", "Eric Seah", "Evercoat Ceilings", ["Ceiling"]),
  firm("joinery@demo.example", "Alvin Quek", "Meranti Joinery", ["Door", "Components"]),
  firm("glazing@demo.example", "Rosli Ahmad", "Clearspan Glazing", ["Window"]),
  firm("services@demo.example", "Joseph Pereira", "Brightline M&E", ["M&E fittings"]),
];

/** The owner of the unit at `index`. The first is the one who can sign in. */
function ownerAt(index, chance) {
  const phone = `+65 8000 ${String(index % 10_000).padStart(4, "0")}`;
  if (index === 0) return person("owner", DEMO_EMAILS.owner, "Tan Wei Ming", { phone });
  const parts = NAME_PARTS[chance.weighted({ chinese: 7, malay: 2, indian: 1 })];
  const name = parts.map((names) => chance.pick(names.split(","))).join(" ");
  return person("owner", `owner${index}@demo.example`, name, { phone });
}

module.exports = { DEMO_EMAILS, STAFF, CONTRACTORS, ownerAt };
