// What the masker knows of Chinese: surnames, titles, and the traditional forms common in names.

const wordSet = require("./wordSet");

/** Surnames that are rarely anything else in a defect note. */
const PLAIN_SURNAMES =
  "陈林李王张刘吴蔡杨郑郭许洪邱曾廖赖徐苏庄吕萧罗潘朱彭胡沈卢梁赵颜柯翁魏孙戴宋邓杜傅侯曹薛丁" +
  "卓阮董唐蓝蒋姚汤冯姜邹巫涂龚韩袁邵伍黎谭崔莫符岑苗秦贾孟顾陆侯詹邝麦俞倪骆欧范汪夏熊雷";

/** Surnames that are also words such as yellow, high, white and stone. */
const WORD_SURNAMES =
  "黄高白石金方周何谢叶江余施游温马田钟严童任毛万钱龙史段孔文向常易关房连古包纪程";

const DOUBLE_SURNAMES = ["欧阳", "司徒", "司马", "上官", "诸葛"];

const TITLES = [
  "先生",
  "太太",
  "小姐",
  "女士",
  "夫人",
  "医生",
  "老师",
  "阿姨",
  "叔叔",
  "老板",
  "经理",
];

/** Given names that are also words of the trade: level, bright, flat and so on. */
const WORD_NAMES = wordSet(
  "水平 明亮 光明 光亮 平安 安全 清洁 平整 大理 玻璃 天花 高低 美观 白玉 黄金",
);

const SIMPLIFIED = new Map(
  [
    ...wordSet(`
      陳陈 張张 劉刘 吳吴 楊杨 鄭郑 許许 賴赖 蘇苏 莊庄 呂吕 蕭萧 羅罗 盧卢 趙赵 顏颜 孫孙 鄧邓 藍蓝
      蔣蒋 湯汤 馮冯 鄒邹 龔龚 韓韩 譚谭 賈贾 顧顾 陸陆 鄺邝 麥麦 駱骆 歐欧 陽阳 黃黄 謝谢 葉叶 溫温
      馬马 鍾钟 嚴严 萬万 錢钱 龍龙 關关 連连 紀纪 諸诸 偉伟 華华 國国 麗丽 強强 傑杰 軍军 榮荣 輝辉
      興兴 寶宝 鳳凤 蘭兰 紅红 雲云 靜静 潔洁 瑩莹 穎颖 儀仪 詩诗 慶庆 東东 順顺 貴贵 財财 發发 義义
      愛爱 曉晓 濤涛 鵬鹏 飛飞 剛刚 賢贤 銘铭 鴻鸿 維维 書书 樂乐 蓮莲 嬌娇 艷艳 醫医 師师 經经 聯联
      絡络 繫系 電电 話话 號号 機机 問问 給给 請请
    `),
  ].map((pair) => [...pair]),
);

module.exports = { PLAIN_SURNAMES, WORD_SURNAMES, DOUBLE_SURNAMES, TITLES, WORD_NAMES, SIMPLIFIED };
