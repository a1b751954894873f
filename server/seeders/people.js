// The demo's invented people.

const { idFor } = require("./Chance");

const DEMO_EMAILS = {
  staff: "staff@demo.example",
  owner: "owner@demo.example",
  contractor: "contractor@demo.example",
  mainContractor: "main@demo.example",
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

const firm = (name, categories, workers) => ({
  id: idFor(name),
  name,
  categories,
  items: [],
  workers: Object.entries(workers).map(([email, displayName]) =>
    person("contractor", email, displayName, { companyName: name, firmId: idFor(name) }),
  ),
});

const MAIN_CONTRACTOR = firm("Keystone Builders", [], {
  [DEMO_EMAILS.mainContractor]: "Bernard Loh",
  "site.office@demo.example": "Nurul Huda",
});

const underMain = (each) => ({ ...each, parentId: MAIN_CONTRACTOR.id });

/** `categories` and `items` are those of which each is the usual firm. */
const FIRMS = [
  MAIN_CONTRACTOR,
  ...[
    firm("Ace Tiling and Plaster", ["Floor", "Wall"], {
      [DEMO_EMAILS.contractor]: "Kumar Selvam",
      "tiler@demo.example": "Rahim Uddin",
      "plasterer@demo.example": "Zhang Lei",
    }),
    firm("Evercoat Ceilings", ["Ceiling"], { "paint@demo.example": "Eric Seah" }),
    firm("Meranti Joinery", ["Door", "Components"], {
      "joinery@demo.example": "Alvin Quek",
      "carpenter@demo.example": "Aung Min",
    }),
  ].map(underMain),
  firm("Clearspan Glazing", ["Window"], { "glazing@demo.example": "Rosli Ahmad" }),
  firm("Brightline M&E", ["M&E fittings"], {
    "services@demo.example": "Joseph Pereira",
    "electrician@demo.example": "Muthu Velu",
  }),
  {
    ...firm("Coolflow Aircon", [], { "aircon@demo.example": "Jeffrey Sim" }),
    items: ["Aircon not cooling", "Aircon dripping", "Aircon noisy"].map((item) => ({
      category: "M&E fittings",
      item,
    })),
  },
];

const CONTRACTORS = FIRMS.flatMap(({ workers }) => workers);

/** The owner of the unit at `index`. The first is the one who can sign in. */
function ownerAt(index, chance) {
  const phone = `+65 8000 ${String(index % 10_000).padStart(4, "0")}`;
  if (index === 0) return person("owner", DEMO_EMAILS.owner, "Tan Wei Ming", { phone });
  const parts = NAME_PARTS[chance.weighted({ chinese: 7, malay: 2, indian: 1 })];
  const name = parts.map((names) => chance.pick(names.split(","))).join(" ");
  return person("owner", `owner${index}@demo.example`, name, { phone });
}

module.exports = { DEMO_EMAILS, STAFF, MAIN_CONTRACTOR, FIRMS, CONTRACTORS, ownerAt };
