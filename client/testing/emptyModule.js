// What Metro puts in place of an import that it leaves out.
module.exports = {};
