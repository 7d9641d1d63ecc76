export const PLAIN = `Number,Name,Bats,Throws
4,Ren Abe,L,R
0,Tomás D'Arcy,S,L
`;

/** GameChanger's layout, cut down: H, BB, SO, HR, SB and CS come again under Pitching. */
export const GAMECHANGER = `\uFEFF"","","","Batting","","","","","","","","","","","","Pitching","","","","","",""
"Number","Last","First","GP","PA","AB","H","2B","3B","HR","BB","SO","SB","CS","TB","IP","H","BB","SO","HR","SB","CS"
"4","Abe","Ren","25","100","88","38","4","5","0","12","4","24","1","52","20.1","17","9","31","2","3","4"
"0","D'Arcy","Tomás","1","2","2","2","0","0","2","0","0","-","-","8","-","-","-","-","-","-","-"
"Totals","","","25","102","90","40","4","5","2","12","4","24","1","60","20.1","17","9","31","2","3","4"
"","","","","","","","","","","","","","","","","","","","","",""
"Glossary","","","GP=Games played","PA=Plate appearances","","","","","","","","","","","","","","","","",""
`;

/** Other ways of saving or typing the two players of PLAIN. */
export const SAME_AS_PLAIN = {
  'a spreadsheet with a title':
    "\uFEFFFall team;;;;;\r\n;;;;;\r\n JERSEY # ;First Name;Last Name;Position;bats;throws\r\n#4;Ren;Abe ;IF;Left;right\r\n#0;Tomás;D'Arcy;OF;Switch;LEFT\r\n;;;;;\r\n",
  'a pasted web table': 'No.\tPlayer\tB/T\n4\tRen\u00A0Abe\tL/R\n00\tToma\u0301s D’Arcy\tS-L',
  'throws before bats': "#,Name,T/B\n4,Ren Abe,R/L\n0,Tomás D'Arcy,L/B",
  'old Mac line ends': PLAIN.replaceAll('\n', '\r'),
  'a row counter beside the jersey':
    "#,Name,Jersey,Bats (L/R/S),Throws\n1,Ren Abe,4.0,L,R\n2,Tomás D'Arcy,0E+00,S,L",
  'family names first':
    'Name, Number, B, T\n"Abe, Ren", "4", L, R\nName, Number, B, T\n"D\'Arcy, Tomás", ０, S, L',
  'Name beside Surname': "sep=;\nName;Surname;No;B/T\nRen;Abe;4;LR\nTomás;D'Arcy;0;SL",
  'a Markdown table':
    "```\n| # | Name | B/T |\n|---|:--|---|\n| 4 | Ren Abe | L/R |\n| 0 | Tomás D'Arcy | S/L |\n```",
  'Japanese headings': "背番号,氏名,投打\n4,Ren Abe,右投左打\n0,Tomás D'Arcy,左投両打",
  'a table without its header': "4,Ren Abe,L,R\n0,Tomás,D'Arcy,S,L",
  'pasted rows without a header': "4\tAbe, Ren\tSS\tL/R\t5-10\nTomás\tD'Arcy\t0\tSwitch\tLeft",
  'a header with only spaces': "No. Player B/T\n4 Ren Abe L/R\n0  Tomás D'Arcy  S L",
  'a quick list': "Fall roster\n\nRen Abe #4 L/R\n- #0 - Tomás D'Arcy (s/l)",
  'a batting order': "1 4 Ren Abe LR\n2 0 Tomás D'Arcy bats S, throws L",
  'lines with height, weight and home town':
    "4 Ren Abe IF L/R 5-10 170 Kobe, Japan\nTomás D'Arcy (0, S/L)",
  'Batting and Throwing headings': PLAIN.replace('Bats,Throws', 'Batting,Throwing'),
  'rows saved from one column': PLAIN.replace(/.+/g, '"$&"'),
  'hands spelled out': "4 Ren Abe, bats L, throws R\nTomás D'Arcy, No. 0, S / L",
  'a numbered list': "1. Ren Abe 4 SS L/R\n2. D'Arcy, Tomás (0) S/L",
  'snake_case headings': PLAIN.replace(/.+/, 'jersey_no,player_name,bat_hand,throw_side'),
  'a registration export':
    "Parent First Name,Participant First Name,Participant Last Name,Shirt,Number,Bats,Throws\nMo,Ren,Abe,YL,04,Left,Right\nAna,Tomás,D'Arcy,AM,0,Both,Left",
  'a web table grouped by position':
    "Pitchers\tB/T\tWt\nRen Abe 4\tL/R\t200\nCatchers\tB/T\tWt\nTomás D'Arcy (C) 0\tS/L\t190",
  'section and totals rows':
    "No,Name,B/T\nPitchers,,\n4,Ren Abe,L/R\n,Catchers,\n0,Tomás D'Arcy,S/L\n,2 players,",
  'full-width characters':
    "背番号，氏名，投／打\n４，Ｒｅｎ　Ａｂｅ，右／左\n０，Tomás D'Arcy，左両",
  'a Japanese list': "４番　Ren Abe　投手　３年　右投左打\n背番号0 Tomás D'Arcy（左投両打）",
  'a chat message':
    "[1/9/27, 10:15] Pat: **4** Ren Abe, second base, L/R ⚾\nBench:\n✅ 0 Tomás D'Arcy throws L bats S",
  'contact details': "Ren Abe #4 L/R <ren@example.com>\nTomás D'Arcy #0 S/L (555) 010-0199",
};
